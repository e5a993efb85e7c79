import { expect, test } from '../support/fixtures';
import {
  getPanelInput,
  holdRecordButton,
  openPanel,
  recordSpeech,
} from '../support/panelActions';

test('sliding away cancels the recording and uploads nothing', async ({
  phone,
  company,
}) => {
  await phone.signIn(company.member);
  const requestedUrls: string[] = [];
  phone.page.on('request', request => requestedUrls.push(request.url()));
  await openPanel(phone, 'Voice');

  await holdRecordButton(phone);
  await phone.keyboard.getByRole('timer').hover();
  await expect(phone.keyboard.getByText('Release to cancel')).toBeVisible();
  await phone.page.mouse.up();

  await expect(phone.keyboard.getByText('Hold to record')).toBeVisible();
  expect(requestedUrls.filter(url => url.includes('/ai/'))).toEqual([]);
});

test('retries a failed upload without a new recording', async ({
  phone,
  company,
}) => {
  await phone.signIn(company.member);
  await phone.page.route('**/ai/transcribe', route => route.abort(), {
    times: 1,
  });
  await openPanel(phone, 'Voice');

  await recordSpeech(phone);
  await phone.getKeyboardButton('Try again').click();

  await expect(getPanelInput(phone, 'Transcript')).toContainText(
    'See you tomorrow',
  );
});

test('stops at 60 seconds, and the server accepts that recording', async ({
  phone,
  company,
}) => {
  await phone.page.clock.install();
  await phone.page.reload();
  await phone.signIn(company.member);
  await openPanel(phone, 'Voice');

  await holdRecordButton(phone);
  await phone.page.clock.runFor(60_000);

  await expect(getPanelInput(phone, 'Transcript')).toContainText(
    'See you tomorrow',
  );
});
