import { act, fireEvent, screen } from '@testing-library/react-native';
import { createSignedInStore } from '../../support/signedInStore';
import {
  getButton,
  pressButton,
  renderKeyboard,
  tapKey,
  typeText,
} from '../support/renderKeyboard';

test('an emoji from another category is inserted at the cursor', async () => {
  const { inputMethod } = await renderKeyboard(await createSignedInStore());
  await tapKey('Emoji');
  await act(async () =>
    fireEvent.press(screen.getByRole('tab', { name: 'People' })),
  );
  await pressButton('waving hand');
  await pressButton('Letters');
  await typeText(' hi');
  expect(inputMethod.text).toBe('👋 hi');
});

test('a long press offers the skin tones of an emoji', async () => {
  const { inputMethod } = await renderKeyboard(await createSignedInStore());
  await tapKey('Emoji');
  await pressButton('Search emoji');
  await typeText('thumbs');
  fireEvent(getButton('thumbs up'), 'longPress');
  await pressButton('thumbs up: medium skin tone');
  expect(inputMethod.text).toBe('👍🏽');
  expect(screen.queryByLabelText('Skin tones')).toBeNull();
});

test('a search finds an emoji, and its query stays out of the other app', async () => {
  const { inputMethod } = await renderKeyboard(await createSignedInStore());
  await tapKey('Emoji');
  await pressButton('Search emoji');
  await typeText('parcel');
  await pressButton('package');
  expect(inputMethod.text).toBe('📦');
});
