import {
  createHeadlessKeyboard,
  flushEvents,
  type HeadlessKeyboard,
} from '../../../benchmarks/support/createHeadlessKeyboard';
import { sampleFields } from '../../../dev/fakes/sampleFields';
import { AutocorrectSession } from '../../../src/keyboard/autocorrect/AutocorrectSession';
import type { Dictionary } from '../../../src/keyboard/autocorrect/Dictionary';
import { loadDictionary } from '../../../src/keyboard/autocorrect/loadDictionary';
import { getKeyCenter } from '../../../src/keyboard/input/geometry';

let dictionary: Dictionary;
let headless: HeadlessKeyboard;

beforeAll(async () => {
  dictionary = (await loadDictionary('en'))!;
});

beforeEach(async () => {
  headless = createHeadlessKeyboard();
  headless.keyboard.setAutocorrect(
    () => new AutocorrectSession(dictionary, new Set()),
  );
  await headless.focusField(sampleFields.chat);
});

/** `\b` is Backspace. Returns the field's text. */
async function typeText(text: string) {
  for (const character of text) {
    const key =
      character === '\b'
        ? headless.findKey('backspace')
        : headless.prepareKey(character);
    headless.tapPoint(getKeyCenter(key!));
    await flushEvents();
  }
  return headless.inputMethod.text;
}

it('leaves "2nd" unchanged at a space', async () => {
  expect(await typeText('2nd ')).toBe('2nd ');
});

it.each([' ', '.', ',', '?', '!'])(
  'applies a correction at "%s"',
  async separator => {
    expect(await typeText(`Your ordet${separator}`)).toBe(
      `Your order${separator}`,
    );
  },
);

it('uses the position of the touch within the key', async () => {
  await typeText('We ca');
  const key = headless.findKey('m')!;
  headless.tapPoint({ ...getKeyCenter(key), x: key.x + 1 });
  expect(await typeText(' ')).toBe('We can ');
});

it('restores the typed word at Backspace, and does not correct it again', async () => {
  expect(await typeText('Your ordet \b')).toBe('Your ordet');
  expect(await typeText(' and that ordet ')).toBe('Your ordet and that ordet ');
});

it.each([
  'ordet@example.com',
  'ordet.desk@example.com',
  'ordet_desk@example.com',
  'htps://exmaple.com/ordet',
  'exmaple.com',
  'ordet-4821',
  'ordet4821',
])('leaves "%s" unchanged', async token => {
  expect(await typeText(`It is ${token} `)).toBe(`It is ${token} `);
});

it.each(['password', 'noLearning', 'email', 'url', 'noSuggestions'] as const)(
  'neither suggests nor corrects in a %s field',
  async fieldName => {
    await headless.focusField(sampleFields[fieldName]);
    await typeText('ordet');
    expect(headless.keyboard.typing.suggestions.state.get().words).toBeNull();
    expect(await typeText(' ')).toBe('ordet ');
  },
);
