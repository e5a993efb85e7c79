import { SHORT_LANGUAGE_OPTIONS } from '../../../components/ai/messageLanguage';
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
