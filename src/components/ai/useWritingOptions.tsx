import { useState, type ReactNode } from 'react';
import type { EmojiRange, Tone } from '../../constants/options';
import type { Preferences } from '../../domain/records';
import { usePreferences } from '../../hooks/usePreferences';
import { MESSAGE_LANGUAGE_OPTION } from './messageLanguage';
import type { WritingOptionName } from './WritingChips';
import { WritingPicker } from './WritingPicker';

interface WritingOptions {
  options: { tone: Tone; language: string; emojiRange: EmojiRange };
  openPicker: (name: WritingOptionName) => void;
  pickerSheet: ReactNode;
}

/**
 * One screen's AI options. They start from the user's defaults and never change
 * those. With `hasMessageLanguage`, the language starts as that of the input text.
 */
export function useWritingOptions({
  hasMessageLanguage = false,
} = {}): WritingOptions {
  const { preferences: defaults } = usePreferences();
  const [overrides, setOverrides] = useState<Partial<Preferences>>(
    hasMessageLanguage ? { outputLanguage: MESSAGE_LANGUAGE_OPTION.value } : {},
  );
  const [pickerName, setPickerName] = useState<WritingOptionName | null>(null);
  const preferences = { ...defaults, ...overrides };
  return {
    options: {
      tone: preferences.tone,
      language: preferences.outputLanguage,
      emojiRange: preferences.emojiRange,
    },
    openPicker: setPickerName,
    pickerSheet: pickerName && (
      <WritingPicker
        name={pickerName}
        preferences={preferences}
        hasMessageLanguage={hasMessageLanguage}
        onChange={changes => setOverrides({ ...overrides, ...changes })}
        onClose={() => setPickerName(null)}
      />
    ),
  };
}
