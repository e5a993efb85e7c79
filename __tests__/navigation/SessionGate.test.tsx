import { act, screen } from '@testing-library/react-native';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { sessionExpired } from '../../src/store/session/sessionSlice';
import {
  findButton,
  pressButton,
  pressHardwareBack,
  renderApp,
} from '../screens/support/renderApp';

test('the settings URL opens Settings in a running app', async () => {
  const { services } = await renderApp();

  await act(() => services.appLinks.openUrl('replydeck://settings'));

  expect(await findButton('Sign out')).toBeOnTheScreen();
});

test('an app launched by the settings URL has Home behind Settings', async () => {
  const services = createFakeServices();
  services.appLinks.initialUrl = 'replydeck://settings';
  await renderApp({ services });

  await pressButton('Back');

  expect(await screen.findByText('No templates yet')).toBeOnTheScreen();
});

test('the Back button pops the open screen', async () => {
  await renderApp();
  await pressButton('Settings');

  await pressHardwareBack();

  expect(screen.queryByText('Sign out')).toBeNull();
});

test('the Back button on Sign-in leaves the hidden stack of an expired session as it is', async () => {
  const { store } = await renderApp();
  await pressButton('Settings');
  await act(async () => store.dispatch(sessionExpired()));

  await pressHardwareBack();

  expect(
    screen.getByText('Sign out', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});

test('the recovery screen restarts the app after a render error', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  let isBroken = true;
  const services = createFakeServices({
    Skeleton: ({ children }) => {
      if (isBroken) {
        throw new Error('Skeleton failed to render.');
      }
      return children;
    },
  });
  await renderApp({ services });
  await screen.findByText('Something went wrong');
  isBroken = false;

  await pressButton('Start again');

  expect(await screen.findByText('No templates yet')).toBeOnTheScreen();
  consoleError.mockRestore();
});
