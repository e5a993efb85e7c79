import { sampleFields } from '../../../dev/fakes/sampleFields';
import type { TypingContext } from '../../../src/keyboard/autocorrect/types';
import { TextBuffer } from '../../../src/keyboard/input/TextBuffer';
import { flushEvents, openKeyboard } from '../support/openKeyboard';

/** Corrects `teh` to `the`, so that these tests do not depend on the dictionary. */
function createAutocorrect() {
  const keptWords = new Set<string>();
  return {
    keepWord: (word: string) => keptWords.add(word),
    getSuggestions: jest.fn(({ textBeforeCursor }: TypingContext) => {
      const typedWord = /[a-z]+$/.exec(textBeforeCursor)?.[0];
      const isCorrected = typedWord === 'teh' && !keptWords.has(typedWord);
      return typedWord === undefined
        ? null
        : {
            typedWord,
            candidates: ['the', 'ten'],
            correction: isCorrected ? 'the' : null,
          };
    }),
  };
}

async function openWithAutocorrect(field = sampleFields.search, text = '') {
  const context = await openKeyboard(field, text);
  context.keyboard.setAutocorrect(createAutocorrect);
  return { ...context, bar: context.keyboard.typing.suggestions.state };
}

describe('word correction', () => {
  test.each([' ', ',', '?'])('%j applies it', async separator => {
    const { typeText, inputMethod } = await openWithAutocorrect();
    typeText(`teh${separator}`);
    expect(inputMethod.text).toBe(`the${separator}`);
  });

  test('Backspace restores the typed word, which then stays', async () => {
    const { typeText, tapKeys, inputMethod } = await openWithAutocorrect();
    typeText('teh ');
    await flushEvents();
    tapKeys('backspace');
    expect(inputMethod.text).toBe('teh');
    typeText(' teh ');
    expect(inputMethod.text).toBe('teh teh ');
  });

  test('a restored word is corrected again in the next field', async () => {
    const { typeText, tapKeys, focusField, inputMethod } =
      await openWithAutocorrect();
    typeText('teh ');
    tapKeys('backspace');
    await focusField(sampleFields.search);
    typeText('teh ');
    expect(inputMethod.text).toBe('the ');
  });

  test('it is reverted when the word turns out to start an address', async () => {
    const { typeText, inputMethod } = await openWithAutocorrect();
    typeText('teh.com');
    expect(inputMethod.text).toBe('teh.com');
  });

  test('a word that was not just typed is left alone', async () => {
    const { typeText, insertText, inputMethod } = await openWithAutocorrect();
    await insertText('teh');
    typeText(' ');
    expect(inputMethod.text).toBe('teh ');
  });

  test('nothing is corrected after the other app moves the cursor', async () => {
    const { typeText, inputMethod } = await openWithAutocorrect();
    typeText('teh');
    inputMethod.setSelection(1);
    await flushEvents();
    typeText(' ');
    expect(inputMethod.text).toBe('t eh');
  });

  test('Send applies it before the message is sent', async () => {
    const { typeText, tapKeys, inputMethod } = await openWithAutocorrect(
      sampleFields.chat,
    );
    const sentTexts: string[] = [];
    inputMethod.editorActions.subscribe(() => sentTexts.push(inputMethod.text));
    typeText('teh');
    tapKeys('enter');
    expect(sentTexts).toEqual(['the']);
  });

  test('a word that Backspace shortened is left alone', async () => {
    const { typeText, tapKeys, inputMethod } = await openWithAutocorrect();
    typeText('tehr');
    tapKeys('backspace', ' ');
    expect(inputMethod.text).toBe('teh ');
  });

  test.each([
    ["a person's name", 0x61],
    ['a postal address', 0x71],
  ])('it is off in a field for %s', async (_name, inputType) => {
    const { typeText, inputMethod } = await openWithAutocorrect({
      inputType,
      imeOptions: 0,
    });
    typeText('teh ');
    expect(inputMethod.text).toBe('teh ');
  });

  test('it is off on a locked device', async () => {
    const { typeText, inputMethod } = await openWithAutocorrect({
      ...sampleFields.search,
      isDeviceLocked: true,
    });
    typeText('teh ');
    expect(inputMethod.text).toBe('teh ');
  });

  test('the engine gets the touch points, after the letter is committed', async () => {
    const { keyboard, tapPoint, getCenter, inputMethod } = await openKeyboard();
    const getSuggestions = jest.fn(() => {
      expect(inputMethod.text).toBe('g');
      return null;
    });
    keyboard.setAutocorrect(() => ({ getSuggestions, keepWord: () => {} }));
    const point = { x: getCenter('g').x + 5, y: getCenter('g').y - 7 };
    tapPoint(point);
    expect(getSuggestions).toHaveBeenCalledWith(
      expect.objectContaining({ textBeforeCursor: 'g', touches: [point] }),
    );
  });

  test.each([
    'password',
    'noLearning',
    'email',
    'url',
    'noSuggestions',
  ] as const)('it is off in a %s field', async name => {
    const { typeText, bar, inputMethod } = await openWithAutocorrect(
      sampleFields[name],
    );
    typeText('teh');
    expect(bar.get().words).toBeNull();
    typeText(' ');
    expect(inputMethod.text).toBe('teh ');
  });
});

describe('in a panel input', () => {
  async function focusInput(isMultiline: boolean) {
    const context = await openWithAutocorrect();
    const buffer = new TextBuffer();
    buffer.setOptions({
      isMultiline,
      capitalization: 'none',
      enterAction: 'done',
      onSubmit: () => {},
    });
    context.keyboard.openPanel({ name: 'reply' });
    context.keyboard.focusInput(buffer);
    return { ...context, buffer };
  }

  test.each([
    ['a message is corrected', true, 'the '],
    ['a single line is not corrected', false, 'teh '],
  ])('%s', async (_name, isMultiline, expected) => {
    const { typeText, buffer } = await focusInput(isMultiline);
    typeText('teh ');
    expect(buffer.state.get().text).toBe(expected);
  });

  test('nothing is corrected after a tap moves the caret', async () => {
    const { typeText, buffer } = await focusInput(true);
    typeText('late teh');
    buffer.setCursorIndex(4);
    typeText(',');
    expect(buffer.state.get().text).toBe('late, teh');
  });

  test('a slash is no shortcut trigger', async () => {
    const { typeText, bar } = await focusInput(true);
    typeText('/del');
    expect(bar.get().shortcutTrigger).toBeNull();
  });
});

describe('a selected word', () => {
  test('has one space after it even if the user types one', async () => {
    const { keyboard, typeText, inputMethod } = await openWithAutocorrect();
    typeText('te');
    keyboard.typing.selectSuggestion('ten');
    typeText(' days');
    expect(inputMethod.text).toBe('ten days');
  });

  test('gets no space before an existing one', async () => {
    const { keyboard, typeText, inputMethod } = await openWithAutocorrect();
    inputMethod.setText('t days', 1);
    await flushEvents();
    typeText('e');
    keyboard.typing.selectSuggestion('ten');
    expect(inputMethod.text).toBe('ten days');
  });

  test('replaces the typed word and adds a space', async () => {
    const { keyboard, typeText, inputMethod } = await openWithAutocorrect();
    typeText('te');
    keyboard.typing.selectSuggestion('ten');
    expect(inputMethod.text).toBe('ten ');
  });

  test('loses its space before punctuation', async () => {
    const { keyboard, typeText, inputMethod } = await openWithAutocorrect();
    typeText('te');
    keyboard.typing.selectSuggestion('ten');
    typeText('.');
    expect(inputMethod.text).toBe('ten.');
  });

  test('is not corrected again if it is the typed word', async () => {
    const { keyboard, typeText, inputMethod } = await openWithAutocorrect();
    typeText('teh');
    keyboard.typing.selectSuggestion('teh');
    typeText('teh ');
    expect(inputMethod.text).toBe('teh teh ');
  });
});

describe('the shortcut trigger', () => {
  test.each([
    ['/', '/'],
    ['/del', '/del'],
    ['hi /del', '/del'],
    ['and/or', null],
    ['12/05', null],
    ['https://a', null],
    ['/usr/bin', null],
    ['/del ', null],
  ])('after %j is %j', async (text, expected) => {
    const { typeText, bar } = await openWithAutocorrect();
    typeText(text);
    expect(bar.get().shortcutTrigger).toBe(expected);
  });

  test('is neither expanded nor corrected by a space', async () => {
    const { typeText, inputMethod } = await openWithAutocorrect();
    typeText('/teh ');
    expect(inputMethod.text).toBe('/teh ');
  });

  test.each(['password', 'noLearning', 'url'] as const)(
    'is off in a %s field',
    async name => {
      const { typeText, bar } = await openWithAutocorrect(sampleFields[name]);
      typeText('/del');
      expect(bar.get().shortcutTrigger).toBeNull();
    },
  );
});
