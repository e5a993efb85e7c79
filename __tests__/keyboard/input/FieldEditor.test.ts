import { sampleFields } from '../../../dev/fakes/sampleFields';
import { flushEvents, openKeyboard } from '../support/openKeyboard';

describe('insert', () => {
  test.each(['Hello,\nHow can I help?', 'Steps:\n\n- one\n- two\n\n\nThanks '])(
    '%j is one commit, and nothing is sent',
    async body => {
      const { insertText, inputMethod } = await openKeyboard(sampleFields.chat);
      await insertText(body);
      expect(inputMethod.committedTexts).toEqual([body]);
      expect(inputMethod.performedActionIds).toEqual([]);
    },
  );

  test('is dropped if the field changed after the tap', async () => {
    const { keyboard, focusField, inputMethod } = await openKeyboard();
    const { sessionId } = keyboard.state.get();
    await focusField(sampleFields.chat);
    expect(await keyboard.insertText('Hello', { sessionId })).toBe(false);
    expect(inputMethod.text).toBe('');
  });

  test('replaces the typed trigger', async () => {
    const { insertText, inputMethod } = await openKeyboard(
      sampleFields.chat,
      'Hi. /del',
    );
    await insertText('It is late.', '/del');
    expect(inputMethod.text).toBe('Hi. It is late.');
  });

  test('deletes nothing if the trigger is gone', async () => {
    const { insertText, inputMethod } = await openKeyboard(
      sampleFields.chat,
      'Hello. ',
    );
    await insertText('It is late.', '/del');
    expect(inputMethod.text).toBe('Hello. It is late.');
  });
});

describe('undo', () => {
  test('removes a long insert and restores the selection that it replaced', async () => {
    const { keyboard, insertText, inputMethod } = await openKeyboard();
    inputMethod.setText('one two three', 4, 7);
    await flushEvents();
    await insertText('A long template. '.repeat(100));
    await flushEvents();
    await keyboard.undoEdit();
    expect(inputMethod.text).toBe('one two three');
  });

  test('ends at the next key', async () => {
    const { keyboard, insertText, tapKeys } = await openKeyboard();
    await insertText('Hello');
    tapKeys('a');
    expect(keyboard.fieldEditor.state.get().lastEdit).toBeNull();
  });

  test('ends at a key that is typed before the field confirms the insert', async () => {
    const { keyboard, insertText, tapKeys } = await openKeyboard(
      sampleFields.search,
      '/hi',
    );
    const insertion = insertText('Hello', '/hi');
    tapKeys('a');
    await insertion;
    expect(keyboard.fieldEditor.state.get().lastEdit).toBeNull();
  });

  test('ends when another field gets focus', async () => {
    const { keyboard, insertText, inputMethod } = await openKeyboard();
    await insertText('Hello');
    inputMethod.focusField(sampleFields.terminal);
    await flushEvents();
    expect(keyboard.fieldEditor.state.get().lastEdit).toBeNull();
  });

  test('ends when the other app changes the text', async () => {
    const { keyboard, insertText, inputMethod } = await openKeyboard();
    await insertText('Hello');
    inputMethod.setText('');
    await flushEvents();
    expect(keyboard.fieldEditor.state.get().lastEdit).toBeNull();
  });

  test('deletes nothing if the text changed an instant before', async () => {
    const { keyboard, insertText, inputMethod } = await openKeyboard();
    await insertText('Hello');
    inputMethod.setText('Other');
    await keyboard.undoEdit();
    expect(inputMethod.text).toBe('Other');
    expect(keyboard.state.get().notice?.message).toMatch("Couldn't undo");
  });
});

describe('replace', () => {
  async function readField(text: string, start = text.length, end = start) {
    const context = await openKeyboard();
    context.inputMethod.setText(text, start, end);
    return { ...context, content: (await context.keyboard.readField(20))! };
  }

  test('covers the whole field wherever the cursor is, and can be undone', async () => {
    const { keyboard, inputMethod, content } = await readField('Good day', 2);
    inputMethod.setSelection(5);
    await keyboard.replaceField(content, 'Bonjour');
    expect(inputMethod.text).toBe('Bonjour');
    await keyboard.undoEdit();
    expect(inputMethod.text).toBe('Good day');
  });

  test('covers only the selection, if there is one', async () => {
    const { keyboard, inputMethod, content } = await readField('a cat!', 2, 5);
    await keyboard.replaceField(content, 'chat');
    expect(inputMethod.text).toBe('a chat!');
  });

  test('is refused if text was added meanwhile', async () => {
    const { keyboard, inputMethod, content } = await readField('Good day');
    inputMethod.setText('Hi. Good day');
    expect(await keyboard.replaceField(content, 'Bonjour')).toBe(false);
    expect(inputMethod.text).toBe('Hi. Good day');
  });

  test('is refused in another field that holds the same text', async () => {
    const { keyboard, focusField, content } = await readField('Good day');
    await focusField(sampleFields.chat, 'Good day');
    expect(await keyboard.replaceField(content, 'Bonjour')).toBe(false);
  });

  test('is refused if the field was read only in part', async () => {
    const { keyboard, content } = await readField('x'.repeat(30));
    expect(content.isTruncated).toBe(true);
    expect(await keyboard.replaceField(content, 'y')).toBe(false);
  });
});
