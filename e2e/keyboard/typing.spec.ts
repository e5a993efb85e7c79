import { expect, test } from '../support/fixtures';
import { getCenter, pauseClock, setFullscreen } from '../support/pageActions';
import { getPanelInput, openPanel, pasteText } from '../support/panelActions';
import {
  chooseKeyboardLanguage,
  holdKey,
  waitForDictionary,
} from '../support/typingActions';

test('a signed-out user types a sentence and sends it', async ({ phone }) => {
  const field = await phone.focusField();
  await phone.typeText('hello, it ships in ');
  await phone.tapKey('Symbols');
  await phone.typeText('2 days.');
  await expect(field).toHaveValue('Hello, it ships in 2 days.');

  await phone.tapKey('Send');
  await expect(field).toHaveValue('');
  await expect(phone.getKey('A')).toBeVisible();
});

test('two thumbs overlap without dropping a letter', async ({ phone }) => {
  const field = await phone.focusField('Website');
  await pauseClock(phone);
  const session = await phone.page.context().newCDPSession(phone.page);
  const first = { id: 0, ...(await getCenter(phone.getKey('h'))) };
  const second = { id: 1, ...(await getCenter(phone.getKey('i'))) };
  for (const [type, touchPoints] of [
    ['touchStart', [first]],
    ['touchStart', [first, second]],
    ['touchEnd', [second]],
    ['touchEnd', []],
  ] as const) {
    await session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: [...touchPoints],
    });
  }

  await expect(field).toHaveValue('hi');
});

test('a long press and a slide type an accent', async ({ phone }) => {
  const field = await phone.focusField();
  await holdKey(phone, 'E');
  await phone.keyboard.getByTestId('key-alternates').getByText('É').hover({
    force: true,
  });
  await phone.page.mouse.up();

  await expect(field).toHaveValue('É');
});

test('a slide on the space bar moves the cursor', async ({ phone }) => {
  const field = await phone.focusField();
  await phone.typeText('wrd');
  await pauseClock(phone);
  const { x, y } = await holdKey(phone, 'Space');
  await phone.page.mouse.move(x - 38, y, { steps: 4 });
  await phone.page.mouse.up();
  await phone.typeText('o');

  await expect(field).toHaveValue('Word');
});

test('a held Backspace clears the field', async ({ phone }) => {
  const field = await phone.focusField();
  await field.fill('Thanks a lot 👍🏽');
  await holdKey(phone, 'Backspace');

  await expect(field).toHaveValue('');
  await phone.page.mouse.up();
});

test('an emoji is found by search', async ({ phone }) => {
  const field = await phone.focusField();
  await phone.tapKey('Emoji');
  await phone.getKeyboardButton('Search emoji').click();
  await phone.typeText('thumbs');
  await phone.getKeyboardButton('thumbs up').click();

  await expect(field).toHaveValue('👍');
});

test('the keyboard language in Settings selects the layout', async ({
  phone,
  company,
}) => {
  await phone.signIn(company.member);
  await chooseKeyboardLanguage(phone, 'German');
  const field = await phone.focusField();
  await phone.typeText('zurück ');

  await expect(field).toHaveValue('Zurück ');
  await expect(phone.getKeyboardButton('Space')).toHaveText('Deutsch');
});

test('a space corrects a typo, and Backspace restores it', async ({
  phone,
  company,
}) => {
  await phone.signIn(company.member);
  const field = await phone.focusField();
  await waitForDictionary(phone);
  await phone.typeText('it ships tomorrpw ');
  await expect(field).toHaveValue('It ships tomorrow ');

  await phone.tapKey('Backspace');
  await phone.tapKey('Space');
  await expect(field).toHaveValue('It ships tomorrpw ');
});

test('a long panel input scrolls to its caret, and a tap moves the caret', async ({
  phone,
  company,
}) => {
  await phone.signIn(company.member);
  const field = await openPanel(phone, 'Reply');
  await pasteText(
    phone,
    `Dear team, ${'my parcel is late. '.repeat(60)}Regards`,
  );
  const input = phone.keyboard.getByRole('searchbox').first();
  await input.getByText('Dear', { exact: true }).click();
  await phone.typeText('est,');
  await expect(input).toContainText('Dearest, team');

  await pasteText(phone, ` ${'long '.repeat(200)}middle of`);
  await expect(input.getByText('middle', { exact: true })).toBeInViewport();
  await expect(field).toHaveValue('');
});

test('a single-line panel input scrolls sideways to its caret', async ({
  phone,
  company,
}) => {
  await phone.signIn(company.member);
  await openPanel(phone, 'Templates');
  const input = getPanelInput(phone, 'Search templates');
  await input.click();
  await pasteText(phone, `${'delivery '.repeat(20)}\nlast word`);

  await expect(input.getByText('last', { exact: true })).toBeInViewport();
});

for (const buttonName of ['Paste', 'Translate']) {
  test(`at 320 dp, the toolbar's buttons are 48 dp wide after ${buttonName}`, async ({
    phone,
    company,
  }) => {
    await phone.signIn(company.member);
    await phone.focusField();
    await phone.setClipboard('NW-4821');
    await setFullscreen(phone.messagingApp, true);
    await phone.page.setViewportSize({ width: 320, height: 600 });
    await phone.getKeyboardButton(buttonName).click();

    const buttons = phone.keyboard.getByRole('toolbar').getByRole('button');
    await expect(buttons).toHaveCount(6);
    for (const button of await buttons.all()) {
      await expect(button).toBeInViewport({ ratio: 0.99 });
      expect((await button.boundingBox())!.width).toBeGreaterThanOrEqual(48);
    }
  });
}
