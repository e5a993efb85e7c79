import { screen } from '@testing-library/react-native';
import { sampleFields } from '../../../dev/fakes/sampleFields';
import {
  getButton,
  pressButton,
  tapKey,
  typeText,
} from '../support/renderKeyboard';
import {
  focusField,
  OTHER_APP_FIELD,
  pasteText,
  pressControl,
  renderPanel,
} from './panelSupport';

const SHIPPING_BODY = 'Order {{id}} ships {{day}}';

async function openFillIn(body: string, field = sampleFields.chat) {
  const services = await renderPanel('Templates', {
    templates: [{ title: 'Shipping', body, isFavorite: true }],
    field,
  });
  await pressControl(/^Shipping/);
  return services;
}

test('asks for both values before inserting', async () => {
  const { inputMethod } = await openFillIn(SHIPPING_BODY);

  await typeText('ab');
  await pressButton('Next field');
  await typeText('today');
  expect(inputMethod.text).toBe('');
  await pressButton('Insert');

  expect(inputMethod.committedTexts).toEqual(['Order ab ships today']);
});

test('asks once for a repeated name', async () => {
  const { inputMethod } = await openFillIn('{{name}}? Thanks, {{name}}');

  await typeText('ana');
  await tapKey('Done');

  expect(inputMethod.text).toBe('Ana? Thanks, Ana');
});

test('shows the typed value in the preview', async () => {
  await openFillIn(SHIPPING_BODY);

  await typeText('ab');

  expect(screen.getByText('Order ab ships day')).toBeOnTheScreen();
});

test('inserts the default of a field that is left empty', async () => {
  const { inputMethod } = await openFillIn('Hi {{name|there}}');

  await pressButton('Insert');

  expect(inputMethod.text).toBe('Hi there');
});

test('inserts nothing while a required field is empty', async () => {
  const { inputMethod } = await openFillIn('Hi {{name}}');

  await tapKey('Done');

  expect(inputMethod.text).toBe('');
  expect(getButton('Insert')).toBeDisabled();
  expect(screen.getByText('Fill in “name” first')).toBeOnTheScreen();
});

test('keeps every value when going back to correct one', async () => {
  const { inputMethod } = await openFillIn(SHIPPING_BODY);
  await typeText('a');
  await tapKey('Next');
  await typeText('now');

  await pressButton('Previous field');
  await typeText('b');
  await tapKey('Next');
  await pressButton('Insert');

  expect(inputMethod.text).toBe('Order ab ships now');
});

test('resumes after the user copied a value in another app', async () => {
  const services = await openFillIn('Hi {{name}}, order {{id}}');
  await typeText('ana');
  await tapKey('Next');

  await focusField(services, OTHER_APP_FIELD);
  await focusField(services);
  await pasteText(services, 'NW-4821');
  await pressButton('Insert');

  expect(services.inputMethod.text).toBe('Hi Ana, order NW-4821');
});

test('starts empty for the next customer', async () => {
  await openFillIn('Hi {{name}}');
  await typeText('ana');
  await pressButton('Insert');

  await pressButton('Templates');
  await pressControl(/^Shipping/);

  expect(screen.getByText('Hi name')).toBeOnTheScreen();
});

test('offers no Paste in a private field', async () => {
  await openFillIn(SHIPPING_BODY, sampleFields.noLearning);

  expect(screen.getByText('1 of 2')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Paste' })).toBeNull();
});
