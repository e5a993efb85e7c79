import { act, screen } from '@testing-library/react-native';
import { sampleFields } from '../../../dev/fakes/sampleFields';
import { installFakeAiApi } from '../../support/fakeAiApi';
import { getButton, pressButton, typeText } from '../support/renderKeyboard';
import {
  focusField,
  OTHER_APP_FIELD,
  pasteText,
  pressControl,
  renderPanel,
  setOnline,
} from './panelSupport';

const MESSAGE = 'Where is my order?';

const api = installFakeAiApi();

async function openWithMessage() {
  const services = await renderPanel('Reply');
  await pasteText(services, MESSAGE);
  return services;
}

async function generateDrafts(drafts: string[], sources = []) {
  await pressButton('Generate');
  await act(async () => api.getLastRequest().respond({ drafts, sources }));
}

test('reads no clipboard and sends nothing on opening', async () => {
  const { clipboard } = await renderPanel('Reply');

  expect(clipboard.readCount).toBe(0);
  expect(api.requests).toEqual([]);
  expect(getButton('Generate')).toBeDisabled();
});

test('sends the message with the chosen options on Generate', async () => {
  await openWithMessage();
  await pressButton(/^Tone/);
  await pressControl('Formal', 'radio');
  await pressButton(/^Language/);
  await pressControl('Same as the message', 'radio');
  await pressButton(/^Emoji range/);
  await pressControl('Some', 'radio');
  expect(api.requests).toEqual([]);

  await pressButton('Generate');

  expect(api.getLastBody()).toEqual({
    text: MESSAGE,
    tone: 'formal',
    language: 'auto',
    emojiRange: 'some',
  });
});

test('inserts a tapped draft and starts empty the next time', async () => {
  const { inputMethod } = await openWithMessage();
  await generateDrafts(['It ships today.', 'It is on its way.']);

  await pressButton('It is on its way.');
  await pressButton('Reply');

  expect(inputMethod.text).toBe('It is on its way.');
  expect(getButton('Generate')).toBeDisabled();
});

test('names the company templates that the drafts are based on', async () => {
  await openWithMessage();

  await generateDrafts(
    ['It ships today.'],
    [{ id: '1', title: 'Late parcel' }],
  );

  expect(screen.getByText('Based on “Late parcel”')).toBeOnTheScreen();
});

test('asks for the placeholders of a draft', async () => {
  const { inputMethod } = await openWithMessage();
  await generateDrafts(['It ships {{day}}.']);

  await pressButton(/^It ships/);
  await typeText('today');
  await pressButton('Insert');

  expect(inputMethod.text).toBe('It ships today.');
});

test('returns from the fill-in step to the drafts', async () => {
  await openWithMessage();
  await generateDrafts(['It ships {{day}}.', 'It is on its way.']);
  await pressButton(/^It ships/);

  await pressButton('Back');

  expect(getButton('It is on its way.')).toBeOnTheScreen();
});

test('keeps the message after Cancel', async () => {
  await openWithMessage();
  await pressButton('Generate');

  await pressButton('Cancel');

  expect(screen.getByLabelText('Message to answer')).toHaveTextContent(MESSAGE);
});

test('keeps the message while offline', async () => {
  const services = await openWithMessage();

  await setOnline(services, false);
  expect(screen.getByText('Needs connection')).toBeOnTheScreen();
  await setOnline(services, true);

  expect(screen.getByLabelText('Message to answer')).toHaveTextContent(MESSAGE);
});

test('does not show drafts in the Reply panel of another app', async () => {
  const services = await openWithMessage();
  await focusField(services, OTHER_APP_FIELD);
  await pressButton('Reply');
  await pasteText(services, 'Another customer');
  await generateDrafts(['For the other app']);

  await focusField(services);

  expect(screen.getByLabelText('Message to answer')).toHaveTextContent(MESSAGE);
  expect(screen.queryByText('For the other app')).toBeNull();
});

test('hides the drafts in a private field and restores them afterwards', async () => {
  const services = await openWithMessage();
  await generateDrafts(['It ships today.']);

  await focusField(services, sampleFields.password);
  expect(screen.queryByText('It ships today.')).toBeNull();
  await focusField(services);

  expect(getButton('It ships today.')).toBeOnTheScreen();
});
