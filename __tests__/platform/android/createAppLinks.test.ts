import { Linking } from 'react-native';
import { createAppLinks } from '../../../src/platform/android/createAppLinks';

test('a listener receives the URL of a url event', () => {
  const listener = jest.fn();
  createAppLinks().subscribe(listener);
  const [eventName, emitEvent] = Linking.addEventListener.mock.lastCall;

  emitEvent({ url: 'replydeck://settings' });

  expect(eventName).toBe('url');
  expect(listener).toHaveBeenCalledWith('replydeck://settings');
});

test('creating the adapter does not ask for the initial URL, which needs an Activity', () => {
  createAppLinks();

  expect(Linking.getInitialURL).not.toHaveBeenCalled();
});
