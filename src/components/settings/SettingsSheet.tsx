import type { ReactNode } from 'react';
import { KEYBOARD_LANGUAGE_OPTIONS } from '../../constants/languages';
import { APPEARANCE_OPTIONS } from '../../constants/options';
import { useAccountActions } from '../../hooks/useAccountActions';
import { useDeviceSettings } from '../../hooks/useDeviceSettings';
import { usePreferences } from '../../hooks/usePreferences';
import { WritingPicker } from '../ai/WritingPicker';
import { DestructiveActionSheet } from '../sheets/DestructiveActionSheet';
import { PickerSheet } from '../sheets/PickerSheet';
import { SignOutSheet } from './SignOutSheet';

export type SettingsSheetName =
  | 'tone'
  | 'language'
  | 'keyboardLanguage'
  | 'appearance'
  | 'signOut'
  | 'dataDeletion';

interface Props {
  name: SettingsSheetName;
  onClose: () => void;
}

export function SettingsSheet({ name, onClose }: Props): ReactNode {
  const { preferences, updatePreferences } = usePreferences();
  const { settings, updateSettings } = useDeviceSettings();
  const { requestDeletion } = useAccountActions();
  switch (name) {
    case 'tone':
    case 'language':
      return (
        <WritingPicker
          name={name}
          preferences={preferences}
          onChange={updatePreferences}
          onClose={onClose}
        />
      );
    case 'keyboardLanguage':
      return (
        <PickerSheet
          title="Keyboard language"
          options={KEYBOARD_LANGUAGE_OPTIONS}
          value={settings.keyboardLanguage}
          onSelect={keyboardLanguage => updateSettings({ keyboardLanguage })}
          onClose={onClose}
        />
      );
    case 'appearance':
      return (
        <PickerSheet
          title="Appearance"
          options={APPEARANCE_OPTIONS}
          value={settings.appearance}
          onSelect={appearance => updateSettings({ appearance })}
          onClose={onClose}
        />
      );
    case 'signOut':
      return <SignOutSheet onClose={onClose} />;
    case 'dataDeletion':
      return (
        <DestructiveActionSheet
          title="Delete your data?"
          message="Your personal templates, categories, favorites and preferences are erased for good. You are signed out everywhere and can’t sign in again. Company templates stay."
          confirmLabel="Delete my data"
          action={requestDeletion}
          onCancel={onClose}
        />
      );
  }
}
