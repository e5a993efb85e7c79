import {
  act,
  configure,
  fireEvent,
  screen,
} from '@testing-library/react-native';
import type { FakeServices } from '../../../dev/fakes/createFakeServices';
import { sampleFields } from '../../../dev/fakes/sampleFields';
import { settingsChanged } from '../../../src/store/settings/settingsSlice';
import { createSignedInStore } from '../../support/signedInStore';
import { pressButton, renderKeyboard } from '../support/renderKeyboard';

// The default of one second can pass during a single render on a loaded machine.
configure({ asyncUtilTimeout: 30_000 });

export const OTHER_APP_FIELD = {
  ...sampleFields.chat,
  packageName: 'com.example.orders',
};

export async function renderPanel(
  name: string,
  { field = sampleFields.chat, text = '', ...storeOptions } = {},
) {
  const device = await createSignedInStore(storeOptions);
  // The dictionary loads in the background, and would outlast the test.
  device.store.dispatch(settingsChanged({ isAutocorrectEnabled: false }));
  const services = await renderKeyboard(device, field, text);
  await pressButton(name);
  return services;
}

/** Waits for a control, such as a row that the cache has yet to deliver, and presses it. */
export async function pressControl(name: string | RegExp, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

export async function pasteText(services: FakeServices, text: string | null) {
  services.clipboard.text = text;
  const [firstButton] = screen.getAllByRole('button', { name: 'Paste' });
  await act(async () => fireEvent.press(firstButton));
}

export function focusField(services: FakeServices, field = sampleFields.chat) {
  return act(async () => services.inputMethod.focusField(field));
}

export function setOnline(services: FakeServices, isOnline: boolean) {
  return act(async () => services.networkStatus.setValue(isOnline));
}
