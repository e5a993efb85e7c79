import type { ReactNode } from 'react';
import { MESSAGE_LANGUAGE_OPTION } from '../../../components/ai/messageLanguage';
import { TONE_ICONS } from '../../../components/ai/toneIcons';
import type { WritingOptionName } from '../../../components/ai/WritingChips';
import { EMOJI_RANGE_OPTIONS, TONE_OPTIONS } from '../../../constants/options';
import { LanguagePicker } from '../shared/LanguagePicker';
import { OptionPicker } from '../shared/OptionPicker';
import type { ReplyOptions } from './replyOptions';

interface Props {
  name: WritingOptionName;
  options: ReplyOptions;
  onSelect: (changes: Partial<ReplyOptions>) => void;
  onBack: () => void;
}

export function ReplyOptionPicker({
  name,
  options,
  onSelect,
  onBack,
}: Props): ReactNode {
  switch (name) {
    case 'tone':
      return (
        <OptionPicker
          title="Tone"
          options={TONE_OPTIONS.map(option => ({
            ...option,
            icon: TONE_ICONS[option.value],
          }))}
          value={options.tone}
          onSelect={tone => onSelect({ tone })}
          onBack={onBack}
        />
      );
    case 'language':
      return (
        <LanguagePicker
          value={options.language}
          leadingOptions={[MESSAGE_LANGUAGE_OPTION]}
          onSelect={language => onSelect({ language })}
          onBack={onBack}
        />
      );
    case 'emojiRange':
      return (
        <OptionPicker
          title="Emoji range"
          options={EMOJI_RANGE_OPTIONS}
          value={options.emojiRange}
          onSelect={emojiRange => onSelect({ emojiRange })}
          onBack={onBack}
        />
      );
  }
}
