import { DeviceEventEmitter } from 'react-native';
import { createInputMethod } from '../../../src/platform/android/createInputMethod';

test.each([
  ['left', 21],
  ['right', 22],
  ['enter', 66],
  ['delete', 67],
])('sendKey sends %s as key code %i', (key, keyCode) => {
  const host = { sendKey: jest.fn() };

  createInputMethod(host).sendKey(7, key);

  expect(host.sendKey).toHaveBeenCalledWith(7, keyCode);
});

test('replaceText passes the expected text in field order', async () => {
  const host = { replaceText: jest.fn().mockResolvedValue(false) };
  const expected = { after: 'c', selected: 'b', before: 'a' };

  const isReplaced = await createInputMethod(host).replaceText(
    7,
    expected,
    'new',
  );

  expect(host.replaceText).toHaveBeenCalledWith(7, 'a', 'b', 'c', 'new');
  expect(isReplaced).toBe(false);
});

test('a listener receives native events until it unsubscribes', () => {
  const listener = jest.fn();
  const unsubscribe = createInputMethod({}).subscribe(listener);

  DeviceEventEmitter.emit('replydeckInputMethod', { type: 'hidden' });
  unsubscribe();
  DeviceEventEmitter.emit('replydeckInputMethod', { type: 'hidden' });

  expect(listener.mock.calls).toEqual([[{ type: 'hidden' }]]);
});
