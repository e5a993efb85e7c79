import {
  chooseAppOption,
  getButton,
  getRow,
  getTextbox,
  openTab,
} from '../support/appActions';
import { expect, test } from '../support/fixtures';
import { setFullscreen, suspendRequests } from '../support/pageActions';

const PROMPT = 'Overdue invoice';

test.beforeEach(async ({ phone, company }) => {
  await phone.signIn(company.manager);
  await getButton(phone, 'Generate with AI').click();
  await getTextbox(phone, 'What is the template for?').fill(PROMPT);
});

test('the request carries the chosen tone, language and emoji range', async ({
  phone,
}) => {
  await chooseAppOption(phone, 'Tone:', 'Formal');
  await chooseAppOption(phone, 'Language:', 'French');
  await chooseAppOption(phone, 'Emoji range:', 'None');
  const request = phone.page.waitForRequest('**/ai/template');

  await getButton(phone, 'Generate').click();

  expect((await request).postDataJSON()).toEqual({
    text: PROMPT,
    tone: 'formal',
    language: 'fr',
    emojiRange: 'none',
  });
});

test('a manager saves the chosen draft to the company with the source ai', async ({
  phone,
}) => {
  const response = phone.page.waitForResponse('**/ai/template');
  await getButton(phone, 'Generate').click();
  const { drafts } = await (await response).json();
  await phone.app.getByRole('radio').nth(1).click();
  await getButton(phone, 'Edit and save').click();
  await openTab(phone, 'Company');
  const push = phone.page.waitForRequest(
    request => request.url().endsWith('/sync') && request.method() === 'POST',
  );

  await getButton(phone, 'Save').click();

  expect((await push).postDataJSON().changes).toMatchObject([
    { scope: 'company', title: PROMPT, body: drafts[1], source: 'ai' },
  ]);
  await expect(getRow(phone, PROMPT)).toBeVisible();
});

test('cancelling a slow request keeps the prompt', async ({ phone }) => {
  await suspendRequests(phone, '**/ai/template');
  await getButton(phone, 'Generate').click();

  await getButton(phone, 'Cancel request').click();

  await expect(getButton(phone, 'Generate')).toBeEnabled();
  await expect(getTextbox(phone, 'What is the template for?')).toHaveValue(
    PROMPT,
  );
});

test('in landscape, the drafts scroll into view', async ({ phone }) => {
  await setFullscreen(phone.app, true);
  await phone.page.setViewportSize({ width: 760, height: 372 });

  await getButton(phone, 'Generate').click();

  await expect(phone.app.getByRole('radio').first()).toBeInViewport({
    ratio: 0.99,
  });
});
