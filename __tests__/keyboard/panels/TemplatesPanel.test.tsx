import { screen } from '@testing-library/react-native';
import { sampleFields } from '../../../dev/fakes/sampleFields';
import { pressButton } from '../support/renderKeyboard';
import {
  focusField,
  pasteText,
  pressControl,
  renderPanel,
  setOnline,
} from './panelSupport';

const LIBRARY = {
  categories: [
    { id: 'orders', scope: 'company', name: 'Orders' },
    { id: 'returns', scope: 'company', name: 'Returns', parentId: 'orders' },
    { id: 'unused', scope: 'company', name: 'Unused' },
  ],
  templates: [
    { title: 'Greeting', body: 'Hello,\nHow can I help?', isFavorite: true },
    { title: 'Signature', body: '{{me.name}}, {{company.name}}' },
    { title: 'Refund', scope: 'company', categoryId: 'returns' },
  ],
};

async function listHeadings() {
  const headings = await screen.findAllByRole('heading');
  return headings.map(heading => heading.props.children);
}

async function insertSignature() {
  await pressControl(/^Uncategorized/);
  await pressControl(/^Signature/);
}

test('inserts a plain template on one tap, in one commit', async () => {
  const { inputMethod } = await renderPanel('Templates', LIBRARY);

  await pressControl(/^Greeting/);

  expect(inputMethod.committedTexts).toEqual(['Hello,\nHow can I help?']);
  expect(inputMethod.performedActionIds).toEqual([]);
});

test('fills the automatic placeholders without asking', async () => {
  const { inputMethod } = await renderPanel('Templates', LIBRARY);

  await insertSignature();

  expect(inputMethod.text).toBe('Maya Chen, Northwind');
});

test('lists favorites, then recently used templates, then the categories', async () => {
  await renderPanel('Templates', LIBRARY);
  await insertSignature();

  await pressButton('Templates');

  await screen.findByText('Recently used');
  expect(await listHeadings()).toEqual([
    'Favorites',
    'Recently used',
    'Personal',
    'Company',
  ]);
});

test.each(['password', 'noLearning'])(
  'does not record a use in a %s field',
  async fieldName => {
    const field = sampleFields[fieldName];
    const services = await renderPanel('Templates', { ...LIBRARY, field });
    await insertSignature();

    await focusField(services);
    await pressButton('Templates');

    expect(await listHeadings()).toEqual(['Favorites', 'Personal', 'Company']);
  },
);

test('goes back one category at a time', async () => {
  await renderPanel('Templates', LIBRARY);
  await pressControl('Orders, 1 template');
  await pressControl('Returns, 1 template');
  expect(await listHeadings()).toEqual(['Company › Orders › Returns']);

  await pressButton('Back');

  expect(await listHeadings()).toEqual(['Company › Orders']);
});

test('omits a category without templates', async () => {
  await renderPanel('Templates', LIBRARY);

  await screen.findByText('Orders');

  expect(screen.queryByText('Unused')).toBeNull();
});

test('puts the favorites after the fifth one tap away', async () => {
  const templates = [...'ABCDEF'].map(letter => ({
    title: `Favorite ${letter}`,
    isFavorite: true,
  }));
  await renderPanel('Templates', { templates });
  expect(await screen.findAllByText(/^Favorite \w$/)).toHaveLength(5);

  await pressControl('All favorites');

  expect(await screen.findAllByText(/^Favorite \w$/)).toHaveLength(6);
});

test('searches while offline', async () => {
  const services = await renderPanel('Templates', LIBRARY);
  await setOnline(services, false);

  await pasteText(services, 'refu');

  expect(await screen.findByText('Refund')).toBeOnTheScreen();
  expect(screen.queryByText('Greeting')).toBeNull();
});

test('leads to the app when there are no templates', async () => {
  const services = await renderPanel('Templates');
  const openUrl = jest.spyOn(services.appLinks, 'openUrl');

  await pressControl('Open Replydeck');

  expect(openUrl).toHaveBeenCalledWith('replydeck://home');
});

test('loads the list again after a failed read', async () => {
  const services = await renderPanel('Templates', LIBRARY);
  await screen.findByText('Orders');
  const query = jest.spyOn(services.database, 'query');
  query.mockRejectedValue(new Error('disk I/O error'));
  await pressControl(/^Uncategorized/);
  await screen.findByText("Couldn't load your templates");

  query.mockRestore();
  await pressButton('Try again');

  expect(await screen.findByText('Signature')).toBeOnTheScreen();
});
