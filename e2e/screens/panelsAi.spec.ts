import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { suspendRequests } from '../support/pageActions';
import {
  chooseOption,
  getDrafts,
  getPanelInput,
  holdRecordButton,
  openPanel,
  pasteText,
  recordSpeech,
} from '../support/panelActions';
import type { Phone } from '../support/Phone';

const MESSAGE =
  'Bonjour, ma commande 4821 est en retard et n’est toujours pas arrivée. Où en est-elle ?';

/** Captures the keyboard once it shows `expectedText`. */
async function capturePanel(phone: Phone, name: string, expectedText: string) {
  await expect(phone.keyboard).toContainText(expectedText);
  await captureScreen(phone.messagingApp, `panel-${name}`);
}

test.use({ isSeeded: true });

test.beforeEach(({ phone, company }) => phone.signIn(company.member));

test('reply composer', async ({ phone }) => {
  await openPanel(phone, 'Reply');
  await capturePanel(phone, 'reply-empty', 'Paste or type');

  await pasteText(phone, MESSAGE);
  await capturePanel(phone, 'reply', MESSAGE);

  await getPanelInput(phone, 'Message to answer').click();
  await capturePanel(phone, 'reply-typing', 'Done');

  await phone.getKeyboardButton('Done typing').click();
  await phone.getKeyboardButton('Add instruction').click();
  await capturePanel(phone, 'reply-instruction', 'For example');
});

test('reply pickers', async ({ phone }) => {
  await openPanel(phone, 'Reply');
  for (const [chip, name, expectedText] of [
    ['Tone', 'tone', 'Apologetic'],
    ['Language', 'language', 'Same as the message'],
    ['Emoji range', 'emoji-range', 'Many'],
  ]) {
    await phone.keyboard.getByRole('button', { name: `${chip}: ` }).click();
    await capturePanel(phone, `picker-${name}`, expectedText);
    await phone.getKeyboardButton('Back').click();
  }
});

test('reply drafts', async ({ phone }) => {
  await openPanel(phone, 'Reply');
  await pasteText(phone, MESSAGE);
  await chooseOption(phone, 'Tone', 'Formal');
  await chooseOption(phone, 'Language', 'French');
  await phone.getKeyboardButton('Generate').click();
  await expect(getDrafts(phone)).toHaveCount(3);
  await capturePanel(phone, 'reply-drafts', 'Based on');

  await suspendRequests(phone, '**/ai/reply');
  await phone.getKeyboardButton('Generate again').click();
  await capturePanel(phone, 'reply-loading', 'Writing drafts');
});

test('reply errors', async ({ phone, devApi }) => {
  await devApi.setAiMode('refusal');
  await openPanel(phone, 'Reply');
  await pasteText(phone, MESSAGE);
  await chooseOption(phone, 'Tone', 'Apologetic');
  await chooseOption(phone, 'Language', 'Chinese (Traditional)');
  await phone.getKeyboardButton('Generate').click();
  await capturePanel(phone, 'reply-refused', 'Request not allowed');

  await phone.getKeyboardButton('Clear').click();
  await pasteText(phone, 'لم يصل طلبي بعد، أين هو الآن؟ '.repeat(140));
  await phone.getKeyboardButton('Generate').click();
  await capturePanel(phone, 'reply-too-long', 'Too long');

  await phone.setOffline(true);
  await capturePanel(phone, 'reply-offline', 'Needs connection');
});

test('translate', async ({ phone }) => {
  const field = await openPanel(phone, 'Translate');
  await capturePanel(phone, 'translate-empty', 'Paste or type');

  await field.fill('Your parcel left our warehouse today.');
  await phone.keyboard.getByRole('tab', { name: 'Field text' }).click();
  await chooseOption(phone, 'Language', 'French');
  await capturePanel(phone, 'translate', 'Your parcel');

  const resumeRequests = await suspendRequests(phone, '**/ai/translate');
  await phone.getKeyboardButton('Translate into French').click();
  await capturePanel(phone, 'translate-loading', 'Translating');

  resumeRequests();
  await capturePanel(phone, 'translate-result', 'Traduction');
});

test('translate failure', async ({ phone }) => {
  await phone.page.route('**/ai/translate', route =>
    route.fulfill({ status: 504 }),
  );
  await openPanel(phone, 'Translate');
  await pasteText(phone, MESSAGE);
  await phone.getKeyboardButton('Translate into English').click();
  await capturePanel(phone, 'translate-failed', "Couldn't generate, try again");
});

test('voice', async ({ phone }) => {
  await openPanel(phone, 'Voice');
  await capturePanel(phone, 'voice', 'Hold to record');

  await holdRecordButton(phone);
  await capturePanel(phone, 'voice-recording', 'Release to transcribe');

  const resumeRequests = await suspendRequests(phone, '**/ai/transcribe');
  await phone.page.mouse.up();
  await capturePanel(phone, 'voice-transcribing', 'Transcribing');

  resumeRequests();
  await capturePanel(phone, 'voice-transcript', 'See you tomorrow');
});

test('voice failures', async ({ phone }) => {
  await phone.page.route('**/ai/transcribe', route => route.abort());
  await openPanel(phone, 'Voice');
  await recordSpeech(phone);
  await capturePanel(phone, 'voice-upload-failed', 'Your recording is kept');

  await phone.getKeyboardButton('Discard').click();
  await phone.page.evaluate(() => {
    window.services.audioRecorder.isSilent = true;
  });
  await recordSpeech(phone);
  await capturePanel(phone, 'voice-no-speech', "Didn't catch that");
});

test('microphone denied', async ({ phone }) => {
  await phone.page.evaluate(() => {
    window.services.microphonePermission.willGrant = false;
  });
  await openPanel(phone, 'Voice');

  await capturePanel(phone, 'voice-denied', 'Microphone is off');
});
