import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import {
  createEmojiSearch,
  getEmojiGroup,
} from '../../../src/keyboard/emoji/emojiCatalog';
import { createSignedInStore } from '../../support/signedInStore';
import {
  pressButton,
  renderKeyboard,
  tapKey,
  typeText,
} from '../support/renderKeyboard';

afterEach(() => jest.restoreAllMocks());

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

test('a search finds an emoji, and its query stays out of the other app', async () => {
  const { inputMethod } = await renderKeyboard(await createSignedInStore());
  await tapKey('Emoji');
  await pressButton('Search emoji');
  await typeText('parcel');
  await pressButton('package');
  expect(inputMethod.text).toBe('📦');
});

test('a whole word ranks before a longer word that starts with it', () => {
  const names = createEmojiSearch()('car').map(({ name }) => name);
  expect(names.indexOf('automobile')).toBeLessThan(names.indexOf('carrot'));
  expect(names).toContain('automobile');
});

test.each([
  [24, false],
  [33, true],
])(
  'on API level %i, whether Emoji 14 is offered is %s',
  (apiLevel, expected) => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
    const texts = getEmojiGroup('smileys-emotion').map(({ text }) => text);
    expect(texts.includes('🫠')).toBe(expected);
  },
);
