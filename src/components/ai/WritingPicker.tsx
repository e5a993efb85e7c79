import type { ReactNode } from 'react';
import { EMOJI_RANGE_OPTIONS } from '../../constants/options';
import type { Preferences } from '../../domain/records';
import { PickerSheet } from '../sheets/PickerSheet';
import { LanguagePicker } from './LanguagePicker';
import { MESSAGE_LANGUAGE_OPTION } from './messageLanguage';
import { TonePicker } from './TonePicker';
import type { WritingOptionName } from './WritingChips';

interface Props {
  name: WritingOptionName;
  preferences: Preferences;
  /** Offers the language of the input text. */
  hasMessageLanguage?: boolean;
  onChange: (changes: Partial<Preferences>) => void;
  onClose: () => void;
}

/** The sheet that picks the tone, the output language or the emoji range. */
export function WritingPicker({
  name,
  preferences,
  hasMessageLanguage = false,
  onChange,
  onClose,
}: Props): ReactNode {
  switch (name) {
    case 'tone':
      return (
        <TonePicker
          value={preferences.tone}
          onSelect={tone => onChange({ tone })}
          onClose={onClose}
        />
      );
    case 'language':
      return (
        <LanguagePicker
          value={preferences.outputLanguage}
          leadingOptions={hasMessageLanguage ? [MESSAGE_LANGUAGE_OPTION] : []}
          onSelect={outputLanguage => onChange({ outputLanguage })}
          onClose={onClose}
        />
      );
    case 'emojiRange':
      return (
        <PickerSheet
          title="Emoji range"
          options={EMOJI_RANGE_OPTIONS}
          value={preferences.emojiRange}
          onSelect={emojiRange => onChange({ emojiRange })}
          onClose={onClose}
        />
      );
  }
}
