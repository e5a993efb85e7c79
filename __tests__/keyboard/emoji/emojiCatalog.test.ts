import { Platform } from 'react-native';
import {
  createEmojiSearch,
  getEmojiGroup,
  getSkinToneVariants,
} from '../../../src/keyboard/emoji/emojiCatalog';

afterEach(() => jest.restoreAllMocks());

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

test.each([
  [31, 1],
  [33, 6],
])('on API level %i, the handshake has %i variants', (apiLevel, expected) => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  const handshake = getEmojiGroup('people-body').find(
    ({ text }) => text === '🤝',
  );
  expect(getSkinToneVariants(handshake!)).toHaveLength(expected);
});
