import type { PayloadAction } from '@reduxjs/toolkit';
import {
  call,
  put,
  select,
  takeEvery,
  takeLatest,
  type SagaGenerator,
} from 'typed-redux-saga';
import { DEFAULT_PREFERENCES, type Preferences } from '../../domain/records';
import {
  loadPreferences,
  writePreferences,
} from '../../services/library/preferenceEdits';
import { readValue, writeValue } from '../../services/storage/deviceStorage';
import { getServices } from '../context';
import { callWithFallback } from '../effects';
import { SAVE_FAILURE_MESSAGE } from '../library/runEdit';
import { noticeRaised } from '../notices/noticesSlice';
import { signedOut } from '../session/sessionSlice';
import { changeQueued } from '../sync/syncSlice';
import {
  preferencesChanged,
  preferencesLoaded,
  selectDeviceSettings,
  settingsChanged,
  settingsRestored,
  treeRowsExpanded,
  treeRowToggled,
} from './settingsSlice';

function* reportSaveFailure(): SagaGenerator<void> {
  yield* put(
    noticeRaised({
      kind: 'error',
      title: 'Setting not saved',
      message: SAVE_FAILURE_MESSAGE,
    }),
  );
}

export function* restoreSettings(): SagaGenerator<void> {
  const { platform } = yield* getServices();
  const settings = yield* callWithFallback(
    () => readValue(platform.keyValueStore, 'settings'),
    null,
  );
  yield* put(settingsRestored(settings ?? {}));
}

/** Waits for the writes in progress, so it never brings back a value that was just changed. */
export function* restorePreferences(): SagaGenerator<void> {
  const { cache, platform } = yield* getServices();
  const preferences = yield* callWithFallback(
    () => cache.runExclusive(() => loadPreferences(platform.keyValueStore)),
    DEFAULT_PREFERENCES,
  );
  yield* put(preferencesLoaded(preferences));
}

function* saveSettings(): SagaGenerator<void> {
  const { platform } = yield* getServices();
  const settings = yield* select(selectDeviceSettings);
  try {
    yield* call(() => writeValue(platform.keyValueStore, 'settings', settings));
  } catch {
    yield* call(reportSaveFailure);
  }
}

function* savePreferences(
  action: PayloadAction<Partial<Preferences>>,
): SagaGenerator<void> {
  try {
    yield* call(writePreferences, yield* getServices(), action.payload);
    yield* put(changeQueued());
  } catch {
    yield* call(reportSaveFailure);
  }
  yield* call(restorePreferences);
}

export function* settingsSaga(): SagaGenerator<void> {
  yield* takeEvery(
    [settingsChanged, treeRowToggled, treeRowsExpanded, signedOut],
    saveSettings,
  );
  yield* takeLatest(preferencesChanged, savePreferences);
}
