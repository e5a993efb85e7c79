import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { installFakeAiApi } from '../../support/fakeAiApi';
import { getButton, pressButton, typeText } from '../support/renderKeyboard';
import { focusField, renderPanel, setOnline } from './panelSupport';

const api = installFakeAiApi();

function sendTouch(eventName: string, pageY = 0) {
  const button = getButton(/^(Record|Stop recording)$/);
  return act(async () =>
    fireEvent(button, eventName, { nativeEvent: { pageX: 0, pageY } }),
  );
}

function sendAccessibilityAction(name: string, actionName: string) {
  return act(async () =>
    fireEvent(getButton(name), 'accessibilityAction', {
      nativeEvent: { actionName },
    }),
  );
}

async function openVoicePanel({ willGrant = true } = {}) {
  const services = createFakeServices();
  services.microphonePermission.willGrant = willGrant;
  const { audioRecorder } = services;
  const startRecording = audioRecorder.startRecording.bind(audioRecorder);
  // One level at once, so that no test waits for the recorder's timer.
  audioRecorder.startRecording = async onLevel => {
    await startRecording(() => {});
    onLevel(-10);
  };
  return renderPanel('Voice', { services });
}

async function dictateText(text: string) {
  await sendTouch('responderGrant');
  await sendTouch('responderRelease');
  await act(async () => api.getLastRequest().respond({ text }));
}

test('inserts the edited transcript', async () => {
  const { inputMethod } = await openVoicePanel();
  await dictateText('See you');

  await typeText(' soon');
  expect(inputMethod.text).toBe('');
  await pressButton('Insert');

  expect(inputMethod.text).toBe('See you soon');
});

test('returns to the recorder on Discard', async () => {
  const { inputMethod } = await openVoicePanel();
  await dictateText('See you');

  await pressButton('Discard');

  expect(getButton('Record')).toBeOnTheScreen();
  expect(inputMethod.text).toBe('');
});

test('discards the recording when the finger slides away', async () => {
  const { audioRecorder } = await openVoicePanel();
  await sendTouch('responderGrant');

  await sendTouch('responderRelease', 100);

  expect(api.requests).toEqual([]);
  expect(audioRecorder.fileCount).toBe(0);
});

test('discards the recording when the keyboard hides', async () => {
  const { audioRecorder, inputMethod } = await openVoicePanel();
  await sendTouch('responderGrant');
  expect(audioRecorder.isRecording).toBe(true);

  await act(async () => inputMethod.hideKeyboard());

  expect(audioRecorder).toMatchObject({ isRecording: false, fileCount: 0 });
  expect(api.requests).toEqual([]);
});

test('lets a screen reader start and stop by two activations', async () => {
  await openVoicePanel();

  await sendAccessibilityAction('Record', 'activate');
  await sendAccessibilityAction('Stop recording', 'activate');

  expect(api.requests).toHaveLength(1);
});

test('keeps a recording during which the connection was lost', async () => {
  const services = await openVoicePanel();
  await sendTouch('responderGrant');
  await setOnline(services, false);
  await sendTouch('responderRelease');
  expect(screen.getByText('Needs connection')).toBeOnTheScreen();

  await setOnline(services, true);
  await pressButton('Try again');

  expect(api.requests).toHaveLength(1);
});

test('does not record while offline', async () => {
  const services = await openVoicePanel();

  await setOnline(services, false);

  expect(screen.getByText('Needs connection')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Record' })).toBeNull();
});

test('offers the settings when the permission is denied', async () => {
  const { microphonePermission } = await openVoicePanel({ willGrant: false });

  await pressButton('Open settings');

  expect(microphonePermission.openSettingsCount).toBe(1);
});

test('does not prompt again when the keyboard returns from the prompt', async () => {
  const services = await openVoicePanel({ willGrant: false });

  await focusField(services);

  expect(screen.getByText('Microphone is off')).toBeOnTheScreen();
  expect(services.microphonePermission.requestCount).toBe(1);
});

test('notices a permission that was granted in the settings', async () => {
  const services = await openVoicePanel({ willGrant: false });
  services.microphonePermission.isGranted = true;

  await focusField(services);

  expect(getButton('Record')).toBeOnTheScreen();
});
