import type { KeyboardLanguage } from '../constants/languages';
import type { Appearance } from '../theme/themes';
import { UNCATEGORIZED_KEYS } from './treeRows';

/** The settings that stay on this device. */
export interface DeviceSettings {
  appearance: Appearance;
  keyboardLanguage: KeyboardLanguage;
  isAutocorrectEnabled: boolean;
  hasSeenOnboarding: boolean;
  /** The target languages of recent translations, newest first. */
  recentLanguages: string[];
  /** The keys of the expanded rows of Home's tree. */
  expandedKeys: string[];
}

export const DEFAULT_DEVICE_SETTINGS: DeviceSettings = {
  appearance: 'system',
  keyboardLanguage: 'en',
  isAutocorrectEnabled: true,
  hasSeenOnboarding: false,
  recentLanguages: [],
  expandedKeys: Object.values(UNCATEGORIZED_KEYS),
};
