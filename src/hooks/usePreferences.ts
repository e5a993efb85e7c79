import type { Preferences } from '../domain/records';
import {
  preferencesChanged,
  selectPreferences,
} from '../store/settings/settingsSlice';
import { useAppSelector } from './storeHooks';
import { useBoundActions } from './useBoundActions';

const PREFERENCE_ACTIONS = { updatePreferences: preferencesChanged };

export function usePreferences(): {
  preferences: Preferences;
  updatePreferences(changedValues: Partial<Preferences>): void;
} {
  return {
    preferences: useAppSelector(selectPreferences),
    ...useBoundActions(PREFERENCE_ACTIONS),
  };
}
