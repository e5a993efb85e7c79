import {
  LANGUAGE_OPTIONS,
  type LanguageOption,
} from '../../../constants/languages';
import {
  EMOJI_RANGE_OPTIONS,
  getOptionLabel,
  TONE_OPTIONS,
} from '../../../constants/options';
import type { DraftRequest } from '../../../services/api/ai';

export type ReplyOptions = Pick<
  DraftRequest,
  'tone' | 'language' | 'emojiRange'
>;

export const MESSAGE_LANGUAGE_OPTION: LanguageOption = {
  value: 'auto',
  label: 'Same as the message',
  nativeLabel: 'Same as the message',
};

/** The full label would push the emoji chip onto a second line. */
export const CHIP_LANGUAGE_OPTIONS = [
  { value: MESSAGE_LANGUAGE_OPTION.value, label: 'Same' },
  ...LANGUAGE_OPTIONS,
];

export function formatReplyOptions({
  tone,
  language,
  emojiRange,
}: ReplyOptions): string {
  const emojiLabel =
    emojiRange === 'none'
      ? 'No'
      : getOptionLabel(EMOJI_RANGE_OPTIONS, emojiRange);
  return [
    getOptionLabel(TONE_OPTIONS, tone),
    language === MESSAGE_LANGUAGE_OPTION.value
      ? 'Same language'
      : getOptionLabel(LANGUAGE_OPTIONS, language),
    `${emojiLabel} emoji`,
  ].join(' · ');
}
