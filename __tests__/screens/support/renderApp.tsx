import '@shopify/flash-list/jestSetup';
import {
  act,
  configure,
  render,
  screen,
  userEvent,
} from '@testing-library/react-native';
import { Animated, DeviceEventEmitter } from 'react-native';
import { App } from '../../../App';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { settingsChanged } from '../../../src/store/settings/settingsSlice';
import { createSignedInStore } from '../../support/signedInStore';

// The default of one second can pass during a single render on a loaded machine.
configure({ asyncUtilTimeout: 30_000 });

// A running animation would update the toast outside of act().
jest
  .spyOn(Animated, 'timing')
  .mockReturnValue({ start() {}, stop() {}, reset() {} });

type Options = Parameters<typeof createSignedInStore>[0] & {
  hasSeenOnboarding?: boolean;
};

/** Renders the whole app, signed in, offline and in the foreground. */
export async function renderApp({
  hasSeenOnboarding = true,
  services = createFakeServices(),
  ...options
}: Options = {}) {
  services.networkStatus.setValue(false);
  services.foregroundStatus.setValue(true);
  const { store } = await createSignedInStore({ services, ...options });
  store.dispatch(settingsChanged({ hasSeenOnboarding }));
  render(<App services={services} store={store} />);
  await screen.findAllByRole('heading');
  return { store, services };
}

export function findButton(name: string | RegExp) {
  return screen.findByRole('button', { name });
}

export async function pressButton(name: string | RegExp) {
  await userEvent.press(await findButton(name));
}

export async function pressTab(name: string) {
  await userEvent.press(await screen.findByRole('tab', { name }));
}

export function pressHardwareBack() {
  return act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}
