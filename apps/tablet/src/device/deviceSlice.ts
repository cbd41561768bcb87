import {
  DEFAULT_DEVICE_SETTINGS,
  type DeviceSettings,
  resolveLocale,
  type SetupStatus,
} from '@kinbell/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface SystemState {
  timezone: string;
  languageTag: string;
  isForeground: boolean;
}

interface DeviceState extends SystemState {
  settings: DeviceSettings;
  pairingCode: string | null;
  setupStatus: SetupStatus | null;
}

const initialState: DeviceState = {
  timezone: 'UTC',
  languageTag: 'en',
  isForeground: false,
  settings: DEFAULT_DEVICE_SETTINGS,
  pairingCode: null,
  setupStatus: null,
};

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    systemStateChanged(state, action: PayloadAction<SystemState>) {
      Object.assign(state, action.payload);
    },
    settingsChanged(state, action: PayloadAction<Partial<DeviceSettings>>) {
      Object.assign(state.settings, action.payload);
    },
    pairingCodeChanged(state, action: PayloadAction<string | null>) {
      state.pairingCode = action.payload;
    },
    setupStatusChanged(state, action: PayloadAction<SetupStatus>) {
      // Assigning equal values keeps the object's identity, so observers see only real changes.
      state.setupStatus = Object.assign(state.setupStatus ?? {}, action.payload);
    },
  },
  selectors: {
    selectSettings: state => state.settings,
    selectLocale: state => resolveLocale(state.settings.locale, state.languageTag),
    selectTimezone: state => state.timezone,
    selectIsForeground: state => state.isForeground,
    selectPairingCode: state => state.pairingCode,
    selectSetupStatus: state => state.setupStatus,
    selectIsSetupIncomplete: state => Object.values(state.setupStatus ?? {}).includes(false),
  },
});

export const { systemStateChanged, settingsChanged, pairingCodeChanged, setupStatusChanged } =
  deviceSlice.actions;
export const {
  selectSettings,
  selectLocale,
  selectTimezone,
  selectIsForeground,
  selectPairingCode,
  selectSetupStatus,
  selectIsSetupIncomplete,
} = deviceSlice.selectors;
