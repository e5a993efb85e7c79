import { DEFAULT_PREFERENCES } from '../../../src/domain/records';
import { loadPreferences } from '../../../src/services/library/preferenceEdits';
import { signOut } from '../../../src/store/session/accountThunks';
import {
  preferencesChanged,
  settingsChanged,
} from '../../../src/store/settings/settingsSlice';
import { createOfflineDevice } from '../../support/TestDevice';

test('settings and preferences are restored with the session', async () => {
  const device = await createOfflineDevice();
  device.dispatch(settingsChanged({ keyboardLanguage: 'fr' }));
  device.dispatch(preferencesChanged({ tone: 'formal' }));
  device.dispatch(preferencesChanged({ emojiRange: 'none' }));

  await device.restart();

  expect(device.state.settings).toMatchObject({
    device: { keyboardLanguage: 'fr' },
    preferences: { tone: 'formal', emojiRange: 'none' },
  });
});

test('sign-out keeps the keyboard language and drops what belongs to the user', async () => {
  const device = await createOfflineDevice();
  device.dispatch(
    settingsChanged({ keyboardLanguage: 'fr', recentLanguages: ['de'] }),
  );
  device.dispatch(preferencesChanged({ tone: 'formal' }));

  await device.dispatch(signOut());
  await device.restart();

  expect(device.state.settings).toMatchObject({
    device: { keyboardLanguage: 'fr', recentLanguages: [] },
    preferences: { tone: 'neutral' },
  });
});

test('the next user does not inherit the preferences', async () => {
  const device = await createOfflineDevice();
  device.dispatch(preferencesChanged({ tone: 'formal' }));

  await device.dispatch(signOut());
  await device.waitForWrites();

  expect(await loadPreferences(device.services.keyValueStore)).toEqual(
    DEFAULT_PREFERENCES,
  );
});

test('a preference that cannot be stored is reported and reverts', async () => {
  const device = await createOfflineDevice();
  jest
    .spyOn(device.services.database, 'executeBatch')
    .mockRejectedValue(new Error('database or disk is full'));

  device.dispatch(preferencesChanged({ tone: 'formal' }));

  await device.waitForState(
    ({ settings }) => settings.preferences.tone === 'neutral',
  );
  expect(device.state.notices).toMatchObject([{ title: 'Setting not saved' }]);
});
