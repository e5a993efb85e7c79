import { screen } from '@testing-library/react-native';
import { sampleFields } from '../../../dev/fakes/sampleFields';
import { createSignedInStore } from '../../support/signedInStore';
import {
  getButton,
  pressButton,
  renderKeyboard,
  tapKey,
  typeText,
} from '../support/renderKeyboard';

const DELAY_NOTICE = {
  title: 'Delay notice',
  body: 'Your order is running late.',
  shortcut: 'delay',
};

test.each([
  'password',
  'visiblePassword',
  'webPassword',
  'numberPassword',
  'noLearning',
] as const)('a %s field turns AI, Voice and Paste off', async fieldName => {
  await renderKeyboard(await createSignedInStore(), sampleFields[fieldName]);
  for (const name of ['Reply', 'Translate', 'Voice', 'Paste']) {
    expect(getButton(name)).toBeDisabled();
  }
  expect(getButton('Templates')).toBeEnabled();
  expect(
    screen.getByText('Private field: AI, voice and paste are off'),
  ).toBeOnTheScreen();
});

test('a locked device turns every action off', async () => {
  await renderKeyboard(await createSignedInStore(), {
    ...sampleFields.chat,
    isDeviceLocked: true,
  });
  for (const name of ['Templates', 'Reply', 'Paste', 'Settings']) {
    expect(getButton(name)).toBeDisabled();
  }
  expect(screen.getByText(/Unlock your phone/)).toBeOnTheScreen();
});

test('the gear opens Settings in the app', async () => {
  const { appLinks } = await renderKeyboard(await createSignedInStore());
  const openUrl = jest.spyOn(appLinks, 'openUrl');
  await pressButton('Settings');
  expect(openUrl).toHaveBeenCalledWith('replydeck://settings');
});

test('Paste reads the clipboard only on its tap, and can be undone', async () => {
  const { clipboard, inputMethod } = await renderKeyboard(
    await createSignedInStore(),
  );
  clipboard.text = '#4821';
  await typeText('order ');
  expect(clipboard.readCount).toBe(0);
  await pressButton('Paste');
  expect(inputMethod.text).toBe('Order #4821');
  await pressButton('Undo');
  expect(inputMethod.text).toBe('Order ');
  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

test('a tap on a shortcut match replaces the trigger with the template', async () => {
  const { inputMethod } = await renderKeyboard(
    await createSignedInStore({ templates: [DELAY_NOTICE] }),
  );
  await typeText('hi /del');
  await screen.findByRole('button', { name: 'Delay notice' });
  await pressButton('Delay notice');
  expect(inputMethod.text).toBe('Hi Your order is running late.');
});

test('the toolbar is one tap away from the suggestions', async () => {
  await renderKeyboard(
    await createSignedInStore({ templates: [DELAY_NOTICE] }),
  );
  await typeText('/');
  await screen.findByRole('button', { name: 'Show toolbar' });
  await pressButton('Show toolbar');
  expect(getButton('Reply')).toBeOnTheScreen();
});

test('typing leaves the store unchanged', async () => {
  const device = await createSignedInStore({ templates: [DELAY_NOTICE] });
  // Offline, so that no sync retry changes the state.
  device.services.networkStatus.setValue(false);
  await renderKeyboard(device);
  const stateBeforeTyping = device.store.getState();
  await typeText('hello /del');
  await tapKey('Backspace');
  await screen.findByRole('button', { name: 'Delay notice' });
  expect(device.store.getState()).toBe(stateBeforeTyping);
});
