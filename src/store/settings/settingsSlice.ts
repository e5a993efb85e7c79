import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
  DEFAULT_DEVICE_SETTINGS,
  type DeviceSettings,
} from '../../domain/deviceSettings';
import { DEFAULT_PREFERENCES, type Preferences } from '../../domain/records';
import { signedOut } from '../session/sessionSlice';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: {
    device: DEFAULT_DEVICE_SETTINGS,
    preferences: DEFAULT_PREFERENCES,
  },
  reducers: {
    settingsRestored(state, action: PayloadAction<Partial<DeviceSettings>>) {
      state.device = { ...DEFAULT_DEVICE_SETTINGS, ...action.payload };
    },
    settingsChanged(state, action: PayloadAction<Partial<DeviceSettings>>) {
      Object.assign(state.device, action.payload);
    },
    treeRowToggled({ device }, { payload: key }: PayloadAction<string>) {
      device.expandedKeys = device.expandedKeys.includes(key)
        ? device.expandedKeys.filter(expandedKey => expandedKey !== key)
        : [...device.expandedKeys, key];
    },
    treeRowsExpanded({ device }, action: PayloadAction<string[]>) {
      device.expandedKeys.push(
        ...action.payload.filter(key => !device.expandedKeys.includes(key)),
      );
    },
    preferencesLoaded(state, action: PayloadAction<Preferences>) {
      Object.assign(state.preferences, action.payload);
    },
    preferencesChanged(state, action: PayloadAction<Partial<Preferences>>) {
      Object.assign(state.preferences, action.payload);
    },
  },
  extraReducers: builder => {
    builder.addCase(signedOut, state => {
      state.preferences = DEFAULT_PREFERENCES;
      state.device.recentLanguages = DEFAULT_DEVICE_SETTINGS.recentLanguages;
      state.device.expandedKeys = DEFAULT_DEVICE_SETTINGS.expandedKeys;
    });
  },
  selectors: {
    selectDeviceSettings: state => state.device,
    selectPreferences: state => state.preferences,
  },
});

export const {
  settingsRestored,
  settingsChanged,
  treeRowToggled,
  treeRowsExpanded,
  preferencesLoaded,
  preferencesChanged,
} = settingsSlice.actions;

export const { selectDeviceSettings, selectPreferences } =
  settingsSlice.selectors;
