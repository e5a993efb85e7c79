import { ACTION_SEND, sampleFields } from '../../../dev/fakes/sampleFields';
import {
  flushEvents,
  installFakeTimers,
  openKeyboard,
} from '../support/openKeyboard';

installFakeTimers();

describe('capitalization', () => {
  test.each([
    ['', 'H'],
    ['Done. ', 'H'],
    ['Really?! ', 'H'],
    ['He said "no." ', 'H'],
    ['First line\n', 'H'],
    ['¿', 'H'],
    ['Hello ', 'h'],
    ['example.', 'h'],
    ['Send it by 5 p.m. ', 'h'],
    ['Well... ', 'h'],
  ])('after %j a sentence field types %s', async (text, expected) => {
    const { tapKeys, inputMethod } = await openKeyboard(
      sampleFields.chat,
      text,
    );
    tapKeys('h');
    expect(inputMethod.text).toBe(text + expected);
  });

  test.each([
    ['words', 0x2001, 'Al Bo'],
    ['characters', 0x1001, 'AL BO'],
    ['sentences in an email field', 0x4021, 'al bo'],
    ['sentences in a password field', 0x4081, 'al bo'],
  ])('follows the flag for %s', async (_name, inputType, expected) => {
    const { tapKeys, inputMethod } = await openKeyboard({
      inputType,
      imeOptions: 0,
    });
    tapKeys(...'al bo');
    expect(inputMethod.text).toBe(expected);
  });

  test('follows a cursor that the user moves in the other app', async () => {
    const { tapKeys, inputMethod } = await openKeyboard(sampleFields.chat, 'i');
    inputMethod.setSelection(0);
    await flushEvents();
    tapKeys('h');
    expect(inputMethod.text).toBe('Hi');
  });
});

describe('Shift', () => {
  test('applies to one letter', async () => {
    const { tapKeys, inputMethod } = await openKeyboard();
    tapKeys('shift', 'a', 'b');
    expect(inputMethod.text).toBe('Ab');
  });

  test('turns automatic capitalization off for one letter', async () => {
    const { tapKeys, inputMethod } = await openKeyboard(sampleFields.chat);
    tapKeys('shift', 'i');
    expect(inputMethod.text).toBe('i');
  });

  test('locks on a double tap, until the next tap', async () => {
    const { tapKeys, inputMethod } = await openKeyboard();
    tapKeys('shift', 'shift', 'a', 'b', 'shift', 'c');
    expect(inputMethod.text).toBe('ABc');
  });

  test('does not lock on two slow taps', async () => {
    const { tapKeys, inputMethod } = await openKeyboard();
    tapKeys('shift');
    jest.advanceTimersByTime(500);
    tapKeys('shift', 'a');
    expect(inputMethod.text).toBe('a');
  });

  test('stays on when the report of the previous key arrives late', async () => {
    const { tapKeys, inputMethod } = await openKeyboard();
    tapKeys('a', 'shift');
    await flushEvents();
    tapKeys('b');
    expect(inputMethod.text).toBe('aB');
  });
});

describe('two spaces', () => {
  test('end the sentence', async () => {
    const { tapKeys, inputMethod } = await openKeyboard(sampleFields.chat);
    tapKeys(...'hi  a');
    expect(inputMethod.text).toBe('Hi. A');
  });

  test('stay spaces after a pause', async () => {
    const { tapKeys, inputMethod } = await openKeyboard(sampleFields.chat);
    tapKeys(...'hi ');
    jest.advanceTimersByTime(1000);
    tapKeys(' ');
    expect(inputMethod.text).toBe('Hi  ');
  });

  test.each([
    ['after punctuation', sampleFields.search, 'hi,  '],
    ['in a password', sampleFields.password, 'hi  '],
  ])('stay spaces %s', async (_name, field, text) => {
    const { tapKeys, inputMethod } = await openKeyboard(field);
    tapKeys(...text);
    expect(inputMethod.text).toBe(text);
  });
});

describe('Backspace', () => {
  test.each([
    ['a1️⃣', 'a'],
    ['😀😀👍🏽', '😀😀'],
    ['a👨‍👩‍👧‍👦', 'a'],
    ['🇫🇷'.repeat(9) + '🇩🇪', '🇫🇷'.repeat(9)],
    ['cafe\u0301', 'caf'],
  ])('turns %s into %s', async (text, expected) => {
    const { tapKeys, inputMethod } = await openKeyboard(
      sampleFields.chat,
      text,
    );
    tapKeys('backspace');
    expect(inputMethod.text).toBe(expected);
  });

  test('deletes only the selection', async () => {
    const { tapKeys, inputMethod } = await openKeyboard();
    inputMethod.setText('one two three', 3, 7);
    await flushEvents();
    tapKeys('backspace');
    expect(inputMethod.text).toBe('one three');
  });

  test('works in a field that cannot be read', async () => {
    const { tapKeys, inputMethod } = await openKeyboard(sampleFields.terminal);
    tapKeys('l', 's', 'x', 'backspace');
    expect(inputMethod.text).toBe('ls');
  });
});

describe('Enter', () => {
  test("performs the field's action", async () => {
    const { tapKeys, inputMethod } = await openKeyboard(
      sampleFields.chat,
      'Hi',
    );
    tapKeys('enter');
    expect(inputMethod.performedActionIds).toEqual([ACTION_SEND]);
    expect(inputMethod.text).toBe('Hi');
  });

  test('inserts a newline and sends nothing with the no-enter-action flag', async () => {
    const { tapKeys, inputMethod } = await openKeyboard(sampleFields.multiLine);
    tapKeys('enter');
    expect(inputMethod.performedActionIds).toEqual([]);
    expect(inputMethod.text).toBe('\n');
  });

  test("performs an app's custom action by its id", async () => {
    const { tapKeys, inputMethod } = await openKeyboard({
      ...sampleFields.chat,
      actionLabel: 'Post',
      actionId: 42,
    });
    tapKeys('enter');
    expect(inputMethod.performedActionIds).toEqual([42]);
  });

  test('is a key event in a terminal', async () => {
    const { tapKeys, inputMethod } = await openKeyboard(sampleFields.terminal);
    tapKeys('enter');
    expect(inputMethod.text).toBe('\n');
    expect(inputMethod.committedTexts).toEqual([]);
  });
});

describe('symbol pages', () => {
  test('stay open for a number and close at the space after it', async () => {
    const { tapKeys, inputMethod } = await openKeyboard();
    tapKeys('symbols', ...'4.5 kg');
    expect(inputMethod.text).toBe('4.5 kg');
  });

  test('close after a slash that starts a shortcut, but not inside a date', async () => {
    const { tapKeys, inputMethod } = await openKeyboard();
    tapKeys('symbols', ...'1/2 ', 'symbols', ...'/hi');
    expect(inputMethod.text).toBe('1/2 /hi');
  });

  test('stay open when the session is restored', async () => {
    const { keyboard, tapKeys, inputMethod } = await openKeyboard();
    keyboard.setSession('restoring', null);
    tapKeys('symbols', '4');
    keyboard.setSession('signedIn', 'user');
    tapKeys('8');
    expect(inputMethod.text).toBe('48');
  });

  test('have the key that switches to the next keyboard', async () => {
    const { tapKeys, inputMethod } = await openKeyboard();
    tapKeys('symbols', 'switchKeyboard');
    expect(inputMethod.keyboardSwitchCount).toBe(1);
  });
});
