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

/** For the chip and the summary, which have no room for the full label. */
export const SHORT_LANGUAGE_OPTIONS = [
  { value: MESSAGE_LANGUAGE_OPTION.value, label: 'Same language' },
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
    getOptionLabel(SHORT_LANGUAGE_OPTIONS, language),
    `${emojiLabel} emoji`,
  ].join(' · ');
}
