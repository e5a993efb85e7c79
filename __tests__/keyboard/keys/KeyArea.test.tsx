import { act, fireEvent, screen } from '@testing-library/react-native';
import { sampleFields } from '../../../dev/fakes/sampleFields';
import * as keyAppearanceModule from '../../../src/keyboard/keys/keyAppearance';
import { createSignedInStore } from '../../support/signedInStore';
import {
  getButton,
  holdKey,
  renderKeyboard,
  tapKey,
} from '../support/renderKeyboard';

afterEach(() => jest.restoreAllMocks());

/** Each render of a key asks for its appearance once. */
async function getRenderedKeyLabels(action: () => Promise<void>) {
  const spy = jest.spyOn(keyAppearanceModule, 'getKeyAppearance');
  await action();
  return new Set(spy.mock.results.map(({ value }) => value.label));
}

async function performAccessibilityAction(name: string, actionName: string) {
  await act(async () =>
    fireEvent(screen.getByLabelText(name), 'accessibilityAction', {
      nativeEvent: { actionName },
    }),
  );
}

test('a key press renders only that key again', async () => {
  await renderKeyboard(await createSignedInStore(), sampleFields.search);
  expect(await getRenderedKeyLabels(() => tapKey('h'))).toEqual(new Set('h'));
});

test('Shift renders only itself and the letters again', async () => {
  await renderKeyboard(await createSignedInStore(), sampleFields.search);
  expect(await getRenderedKeyLabels(() => tapKey('Shift'))).toEqual(
    new Set(['Shift', ...'ABCDEFGHIJKLMNOPQRSTUVWXYZ']),
  );
});

test('a pressed letter has a preview until it is released', async () => {
  await renderKeyboard(await createSignedInStore(), sampleFields.search);
  const releaseKey = await holdKey('h');
  expect(screen.getByTestId('key-preview')).toHaveTextContent('h');
  await releaseKey();
  expect(screen.queryByTestId('key-preview')).toBeNull();
});

test('a password field has no preview', async () => {
  await renderKeyboard(await createSignedInStore(), sampleFields.password);
  const releaseKey = await holdKey('h');
  expect(screen.queryByTestId('key-preview')).toBeNull();
  await releaseKey();
});

test.each([
  ['Send', sampleFields.chat],
  ['Enter', sampleFields.multiLine],
  ['Search', sampleFields.search],
  ['Next', sampleFields.email],
  ['Go', sampleFields.url],
  ['Done', sampleFields.number],
  ['Post', { ...sampleFields.chat, actionLabel: 'Post' }],
])('the Enter key is named %s after its action', async (name, field) => {
  await renderKeyboard(await createSignedInStore(), field);
  expect(getButton(name)).toBeOnTheScreen();
});

test('a letter has the role of a key, not of a button', async () => {
  await renderKeyboard(await createSignedInStore(), sampleFields.search);
  expect(screen.getByRole('keyboardkey', { name: 'h' })).toBeOnTheScreen();
});

test('a screen reader types letters, accents, capitals and symbols by actions', async () => {
  const { inputMethod } = await renderKeyboard(
    await createSignedInStore(),
    sampleFields.noSuggestions,
  );
  await performAccessibilityAction('e', 'é');
  await performAccessibilityAction('Space', 'activate');
  await performAccessibilityAction('Shift', 'capsLock');
  await performAccessibilityAction('O', 'activate');
  await performAccessibilityAction('K', 'activate');
  await performAccessibilityAction('Symbols', 'activate');
  await performAccessibilityAction('?', 'activate');
  await performAccessibilityAction('!', 'activate');
  await performAccessibilityAction('Backspace', 'activate');
  expect(inputMethod.text).toBe('é OK?');
});
