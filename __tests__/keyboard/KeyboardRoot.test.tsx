import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { sampleFields } from '../../dev/fakes/sampleFields';
import * as panelHostModule from '../../src/keyboard/panels/PanelHost';
import { createAppStore } from '../../src/store/createAppStore';
import { createSignedInStore } from '../support/signedInStore';
import {
  getButton,
  pressButton,
  renderKeyboard,
  tapKey,
  typeText,
} from './support/renderKeyboard';

afterEach(() => jest.restoreAllMocks());

test('keys type while the keychain has not answered', async () => {
  const services = createFakeServices();
  services.credentialStore.readSecret = () => new Promise(() => {});
  const store = createAppStore(services);
  await renderKeyboard({ store, services });
  await typeText('hi');
  expect(services.inputMethod.text).toBe('Hi');
  store.stop();
});

test('without a session, keys type and the keyboard says why actions are off', async () => {
  const services = createFakeServices();
  const store = createAppStore(services);
  await renderKeyboard({ store, services });
  await screen.findByText('Sign in to Replydeck to use templates and AI');
  await typeText('hi');
  expect(services.inputMethod.text).toBe('Hi');
  for (const name of ['Templates', 'Reply', 'Translate', 'Voice', 'Paste']) {
    expect(getButton(name)).toBeDisabled();
  }
  store.stop();
});

test('a panel that throws gives way to the keys, and opens again later', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const panelHost = jest
    .spyOn(panelHostModule, 'PanelHost')
    .mockImplementation(() => {
      throw new Error('Test failure in PanelHost.');
    });
  const { inputMethod } = await renderKeyboard(await createSignedInStore());
  await pressButton('Reply');
  expect(screen.getByText(/You can keep typing/)).toBeOnTheScreen();
  await tapKey('A');
  expect(inputMethod.text).toBe('A');

  panelHost.mockRestore();
  await tapKey('Space');
  await pressButton('Reply');
  expect(getButton('Generate')).toBeOnTheScreen();
});

test('the window grows for a panel and shrinks again for the keys', async () => {
  const { inputMethod } = await renderKeyboard(await createSignedInStore());
  const { heightDp } = inputMethod.frame;
  await pressButton('Reply');
  expect(inputMethod.frame.heightDp).toBeGreaterThan(heightDp);
  await pressButton('Reply');
  expect(inputMethod.frame.heightDp).toBe(heightDp);
});

test("a panel's input brings the keys back, and a tap on a word moves its caret", async () => {
  const { inputMethod } = await renderKeyboard(
    await createSignedInStore(),
    sampleFields.chat,
  );
  await pressButton('Reply');
  expect(screen.queryByLabelText('Keys')).toBeNull();
  const [input] = screen.getAllByRole('searchbox');
  await act(async () => fireEvent.press(input));
  await typeText('my order is late');
  await act(async () => fireEvent.press(screen.getByText('order')));
  await typeText('s');
  expect(input).toHaveAccessibilityValue({ text: 'My orders is late' });
  expect(inputMethod.text).toBe('');
});
