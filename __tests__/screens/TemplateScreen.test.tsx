import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  findButton,
  pressButton,
  pressHardwareBack,
  pressTab,
  renderApp,
} from './support/renderApp';

const TEMPLATE = { title: 'Delay notice', body: 'Your order is late.' };

async function openTemplate(options = {}) {
  const app = await renderApp({ templates: [TEMPLATE], ...options });
  await pressButton(/^Delay notice/);
  await screen.findByLabelText('Message');
  return app;
}

async function openNewTemplate() {
  await renderApp();
  await pressButton('Create');
}

function enterText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

describe('validation', () => {
  test('an untouched form shows no error', async () => {
    await openNewTemplate();

    expect(screen.queryByText(/^Enter a/)).toBeNull();
  });

  test('Save names each missing field', async () => {
    await openNewTemplate();

    await pressButton('Save');

    expect(screen.getByText('Enter a title')).toBeOnTheScreen();
    expect(screen.getByText('Enter a message')).toBeOnTheScreen();
  });

  test('a title past the limit is kept whole and flagged while typing', async () => {
    await openNewTemplate();

    enterText('Title', '😀'.repeat(81));

    expect(screen.getByText('81/80')).toBeOnTheScreen();
    expect(screen.getByText('Use 80 characters or fewer')).toBeOnTheScreen();
  });
});

describe('saving', () => {
  test('a double tap on Save creates one template', async () => {
    await openNewTemplate();
    enterText('Title', 'Greeting');
    enterText('Message', 'Hello');
    const saveButton = await findButton('Save');

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);

    expect(await findButton('Uncategorized, 1 template')).toBeOnTheScreen();
  });

  test('Save without an edit queues no change', async () => {
    await openTemplate();

    await pressButton('Save');

    expect(await screen.findByText('Northwind · Offline')).toBeOnTheScreen();
  });

  test('a failed save keeps the form open and says so', async () => {
    const { services } = await openTemplate();
    enterText('Message', 'Edited');
    jest
      .spyOn(services.database, 'executeBatch')
      .mockRejectedValue(new Error('disk full'));

    await pressButton('Save');

    expect(await screen.findByRole('status')).toHaveTextContent(/Couldn’t/);
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Edited');
  });
});

describe('leaving', () => {
  test('Cancel without an edit asks nothing', async () => {
    await openTemplate();

    await pressButton('Cancel');

    expect(await findButton('New template')).toBeOnTheScreen();
  });

  test('Discard leaves the saved text unchanged', async () => {
    await openTemplate();
    enterText('Message', 'Edited');

    await pressButton('Cancel');
    await pressButton('Discard');

    expect(await screen.findByText(TEMPLATE.body)).toBeOnTheScreen();
  });

  test('the Back button asks before it drops an edit', async () => {
    await openTemplate();
    enterText('Message', 'Edited');

    await pressHardwareBack();

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('a link to Home asks before it drops an edit', async () => {
    const { services } = await openTemplate();
    enterText('Message', 'Edited');

    await act(() => services.appLinks.openUrl('replydeck://home'));

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('a confirmed deletion removes the template, even with unsaved edits', async () => {
    await openTemplate();
    enterText('Message', 'Edited');

    await pressButton('Delete template');
    await pressButton('Delete');

    expect(await screen.findByText('No templates yet')).toBeOnTheScreen();
  });
});

describe('placeholder chips', () => {
  test('a chip replaces the selected text', async () => {
    await openTemplate();
    fireEvent(screen.getByLabelText('Message'), 'selectionChange', {
      nativeEvent: { selection: { start: 0, end: 4 } },
    });

    await pressButton('Insert Company');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue(
      '{{company.name}} order is late.',
    );
  });

  test('a second chip inserts after the first placeholder, not inside it', async () => {
    await openNewTemplate();

    await pressButton('Insert Fill-in field');
    await pressButton('Insert Today');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue(
      '{{name}}{{today}}',
    );
  });
});

describe('copying', () => {
  test('a member’s copy of a company template opens in the editor', async () => {
    await renderApp({ templates: [{ ...TEMPLATE, scope: 'company' }] });
    await pressTab('Company');
    await pressButton(/^Delay notice/);

    await pressButton('Copy to personal');

    expect(await screen.findByLabelText('Message')).toHaveDisplayValue(
      TEMPLATE.body,
    );
  });

  test('a manager copies a personal template to the company', async () => {
    await openTemplate({ role: 'manager' });

    await pressButton('Copy to company');
    await pressButton('Cancel');
    await pressTab('Company');

    expect(await findButton(/^Delay notice/)).toBeOnTheScreen();
  });

  test('a member is not offered Copy to company', async () => {
    await openTemplate({ role: 'member' });

    expect(screen.queryByText('Copy to company')).toBeNull();
  });
});

test('Improve with AI is disabled offline, with the reason', async () => {
  await openTemplate();

  expect(await findButton('Improve with AI')).toBeDisabled();
  expect(screen.getByText('Needs connection')).toBeOnTheScreen();
});
