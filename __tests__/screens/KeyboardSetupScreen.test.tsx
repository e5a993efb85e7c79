import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { findButton, pressButton, renderApp } from './support/renderApp';

test('enabling the keyboard in the system settings completes the first step', async () => {
  await renderApp({ hasSeenOnboarding: false });

  await pressButton('Open keyboard settings');

  expect(await screen.findByLabelText(/^Step 1, done/)).toBeOnTheScreen();
});

test('a choice in the system picker shows the trial field, though the app never paused', async () => {
  const services = createFakeServices();
  services.inputMethod.setupStatus = { isEnabled: true, isSelected: false };
  await renderApp({ hasSeenOnboarding: false, services });

  await pressButton('Choose keyboard');

  expect(await screen.findByLabelText('Try it here')).toBeOnTheScreen();
});

test('Skip leads to Home', async () => {
  await renderApp({ hasSeenOnboarding: false });

  await pressButton('Skip');

  expect(await findButton('Settings')).toBeOnTheScreen();
});
