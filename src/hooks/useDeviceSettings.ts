import type { DeviceSettings } from '../domain/deviceSettings';
import {
  selectDeviceSettings,
  settingsChanged,
} from '../store/settings/settingsSlice';
import { useAppSelector } from './storeHooks';
import { useBoundActions } from './useBoundActions';

const SETTINGS_ACTIONS = { updateSettings: settingsChanged };

export function useDeviceSettings(): {
  settings: DeviceSettings;
  updateSettings(changedValues: Partial<DeviceSettings>): void;
} {
  return {
    settings: useAppSelector(selectDeviceSettings),
    ...useBoundActions(SETTINGS_ACTIONS),
  };
}

/** Renders again only when the setting `name` changes. */
export function useDeviceSetting<Name extends keyof DeviceSettings>(
  name: Name,
): DeviceSettings[Name] {
  return useAppSelector(state => selectDeviceSettings(state)[name]);
}
