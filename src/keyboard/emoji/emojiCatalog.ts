import { Platform } from 'react-native';
import emojiGroups from '../../assets/emoji.generated.json';
import { normalizeSearchText } from '../../domain/search';

export type EmojiGroupName = keyof typeof emojiGroups;

export interface Emoji {
  text: string;
  name: string;
  /** Separated by spaces. */
  keywords: string;
}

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
  const rows = emojiGroups[groupName] as [string, string, string, number][];
  return rows
    .filter(([, , , version]) => version <= supportedVersion)
    .map(([text, name, keywords]) => ({ text, name, keywords }));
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
