import { Platform } from 'react-native';
import emojiGroups from '../../assets/emoji.generated.json';
import { normalizeSearchText } from '../../domain/search';

export type EmojiGroupName = keyof typeof emojiGroups;

export interface Emoji {
  text: string;
  name: string;
  /** Separated by spaces. */
  keywords: string;
  /** `text` in the lightest skin tone, if it takes one. */
  lightSkinText?: string;
}

type EmojiRow = [
  text: string,
  name: string,
  keywords: string,
  version: number,
  lightSkinText?: string,
  skinVersion?: number,
];

const LIGHT_SKIN_MODIFIER = '\u{1F3FB}';
const SKIN_MODIFIERS = {
  light: LIGHT_SKIN_MODIFIER,
  'medium-light': '\u{1F3FC}',
  medium: '\u{1F3FD}',
  'medium-dark': '\u{1F3FE}',
  dark: '\u{1F3FF}',
};

const MAX_RESULT_COUNT = 40;

/** The newest Emoji version in the system font, from each Android API level on. */
const EMOJI_VERSION_BY_API_LEVEL = [
  [35, 15.1],
  [34, 15],
  [33, 14],
  [31, 13.1],
  [30, 13],
  [29, 12],
  [28, 11],
  [26, 5],
] as const;
const OLDEST_EMOJI_VERSION = 3;

function getSupportedEmojiVersion(): number {
  const apiLevel = Number(Platform.Version);
  const entry = EMOJI_VERSION_BY_API_LEVEL.find(([level]) => apiLevel >= level);
  return entry?.[1] ?? OLDEST_EMOJI_VERSION;
}

/** Leaves out the emoji that this phone would draw as an empty box. */
export function getEmojiGroup(groupName: EmojiGroupName): Emoji[] {
  const supportedVersion = getSupportedEmojiVersion();
  const rows = emojiGroups[groupName] as EmojiRow[];
  return rows
    .filter(([, , , version]) => version <= supportedVersion)
    .map(([text, name, keywords, , lightSkinText, skinVersion = Infinity]) => ({
      text,
      name,
      keywords,
      lightSkinText:
        skinVersion <= supportedVersion ? lightSkinText : undefined,
    }));
}

/** Returns `emoji` without a skin tone, and then in each one that it takes. */
export function getSkinToneVariants({
  text,
  name,
  keywords,
  lightSkinText,
}: Emoji): Emoji[] {
  const variants =
    lightSkinText === undefined
      ? []
      : Object.entries(SKIN_MODIFIERS).map(([toneName, modifier]) => ({
          text: lightSkinText.replaceAll(LIGHT_SKIN_MODIFIER, modifier),
          name: `${name}: ${toneName} skin tone`,
          keywords,
        }));
  return [{ text, name, keywords }, ...variants];
}

/** Returns a search in which every query word must start a word of the name or a keyword. */
export function createEmojiSearch(): (query: string) => Emoji[] {
  const entries = (Object.keys(emojiGroups) as EmojiGroupName[])
    .flatMap(getEmojiGroup)
    .map(emoji => ({
      emoji,
      words: ` ${normalizeSearchText(`${emoji.name} ${emoji.keywords}`)} `,
    }));
  return query => {
    const queryWords = normalizeSearchText(query).split(' ');
    const findMatches = (suffix: string): Emoji[] =>
      entries
        .filter(({ words }) =>
          queryWords.every(
            word => !word || words.includes(` ${word}${suffix}`),
          ),
        )
        .map(({ emoji }) => emoji);
    const wholeWordsFirst = new Set([...findMatches(' '), ...findMatches('')]);
    return [...wholeWordsFirst].slice(0, MAX_RESULT_COUNT);
  };
}
