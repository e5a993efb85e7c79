import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import type { FakeServices } from '../../../dev/fakes/createFakeServices';
import {
  sampleFields,
  type FieldDescription,
} from '../../../dev/fakes/sampleFields';
import { KeyboardRoot } from '../../../src/keyboard/KeyboardRoot';
import type { AppStore } from '../../../src/store/createAppStore';

interface Device {
  store: AppStore;
  services: FakeServices;
}

/** Renders the keyboard and shows it for `field`. */
export async function renderKeyboard(
  { store, services }: Device,
  field: FieldDescription = sampleFields.chat,
  text = '',
) {
  render(<KeyboardRoot services={services} store={store} />);
  await act(async () => services.inputMethod.focusField(field, text));
  return services;
}

export function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

export async function pressButton(name: string | RegExp) {
  await act(async () => fireEvent.press(getButton(name)));
}

export function createKeyTouch(name: string | RegExp, identifier = 0) {
  const { left, top, width, height } = StyleSheet.flatten(
    screen.getByLabelText(name).props.style,
  );
  return { identifier, pageX: left + width / 2, pageY: top + height / 2 };
}

/** Returns a function that lifts the finger. */
export async function holdKey(name: string | RegExp) {
  const touch = createKeyTouch(name);
  const event = { nativeEvent: { changedTouches: [touch] } };
  const keyArea = screen.getByLabelText('Keys');
  await act(async () => keyArea.props.onTouchStart(event));
  return () => act(async () => keyArea.props.onTouchEnd(event));
}

export async function tapKey(name: string | RegExp) {
  const releaseKey = await holdKey(name);
  await releaseKey();
}

/** Taps one key per character, in whichever case it shows, and changes to the symbols and back as needed. */
export async function typeText(text: string) {
  for (const character of text) {
    const name =
      character === ' ' ? 'Space' : new RegExp(`^[${character}]$`, 'i');
    if (screen.queryByLabelText(name) === null) {
      await tapKey(/^(Symbols|Letters)$/);
    }
    await tapKey(name);
  }
}
