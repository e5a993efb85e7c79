import { act, screen } from '@testing-library/react-native';
import { sampleFields } from '../../../dev/fakes/sampleFields';
import { installFakeAiApi } from '../../support/fakeAiApi';
import { getButton, pressButton } from '../support/renderKeyboard';
import { pasteText, pressControl, renderPanel } from './panelSupport';

const TRANSLATE_BUTTON = /^Translate into/;

const api = installFakeAiApi();

async function translateTo(translation: string) {
  await pressButton(TRANSLATE_BUTTON);
  await act(async () =>
    api.getLastRequest().respond({ drafts: [translation] }),
  );
}

test('sends the field text only on the tap, and keeps its emoji', async () => {
  await renderPanel('Translate', { text: 'Thanks 🙂' });
  await pressButton(/^Language/);
  await pressControl(/^Arabic/, 'radio');
  expect(api.requests).toEqual([]);

  await pressButton(TRANSLATE_BUTTON);

  expect(api.getLastBody()).toMatchObject({
    text: 'Thanks 🙂',
    language: 'ar',
    emojiRange: 'many',
  });
});

test('translates and replaces only the selection', async () => {
  const { inputMethod } = await renderPanel('Translate', {
    text: 'Hi, thanks, Ana',
  });
  await act(async () => inputMethod.setSelection(4, 10));

  await translateTo('merci');
  await pressButton('Replace text');

  expect(api.getLastBody().text).toBe('thanks');
  expect(inputMethod.text).toBe('Hi, merci, Ana');
});

test('does not replace text that changed after the tap', async () => {
  const { inputMethod } = await renderPanel('Translate', { text: 'Thanks' });
  await translateTo('Merci');
  await act(async () => inputMethod.setText('Thanks a lot'));

  await pressButton('Replace text');

  expect(inputMethod.text).toBe('Thanks a lot');
  expect(screen.getByText(/text has changed/)).toBeOnTheScreen();
});

test('keeps the placeholders of the field on Replace', async () => {
  const { inputMethod } = await renderPanel('Translate', {
    text: 'Hi {{name}}',
  });

  await translateTo('Salut {{name}}');
  await pressButton('Replace text');

  expect(api.getLastBody().text).toBe('Hi {{name}}');
  expect(inputMethod.text).toBe('Salut {{name}}');
});

test('offers no Replace that would add placeholders to the field', async () => {
  const services = await renderPanel('Translate', { text: 'Draft' });
  await pasteText(services, 'Hi {{name}}');

  await translateTo('Salut {{name}}');

  expect(getButton('Insert')).toBeOnTheScreen();
  expect(screen.queryByText('Replace text')).toBeNull();
});

test('inserts the translation of pasted text at the cursor', async () => {
  const services = await renderPanel('Translate', { text: 'Ana: ' });
  await pasteText(services, 'Thanks');

  await translateTo('Merci');
  await pressButton('Insert');

  expect(api.getLastBody().text).toBe('Thanks');
  expect(services.inputMethod.text).toBe('Ana: Merci');
});

test.each([4001, 20_000])(
  'refuses a field of %i characters on the device',
  async length => {
    await renderPanel('Translate', { text: '😀'.repeat(length) });

    await pressButton(TRANSLATE_BUTTON);

    expect(api.requests).toEqual([]);
    expect(screen.getByRole('alert')).toHaveTextContent(/4000 characters/);
  },
);

test('explains a field that cannot be read', async () => {
  await renderPanel('Translate', { field: sampleFields.terminal });

  await pressControl('Field text', 'tab');

  expect(screen.getByText(/doesn't let the keyboard read/)).toBeOnTheScreen();
  expect(getButton(TRANSLATE_BUTTON)).toBeDisabled();
});

test('lists the last chosen language first', async () => {
  await renderPanel('Translate');
  await pressButton(/^Language/);
  await pressControl(/^Czech/, 'radio');

  await pressButton(/^Language/);

  expect(screen.getAllByRole('radio')[0]).toHaveTextContent(/^Czech/);
});
