import fc from 'fast-check';
import { createHeadlessKeyboard } from '../../../benchmarks/support/createHeadlessKeyboard';
import { sampleFields } from '../../../dev/fakes/sampleFields';
import { AutocorrectSession } from '../../../src/keyboard/autocorrect/AutocorrectSession';
import type { Dictionary } from '../../../src/keyboard/autocorrect/Dictionary';
import { loadDictionary } from '../../../src/keyboard/autocorrect/loadDictionary';
import { getKeyCenter } from '../../../src/keyboard/input/geometry';
import { DelayedInputMethod } from '../support/DelayedInputMethod';
import { installFakeTimers } from '../support/openKeyboard';

const KEY_SEQUENCES = [
  [...'teh'],
  [...'ordet'],
  ['a'],
  [' '],
  ['.'],
  ['shift'],
  ['enter'],
  ['backspace'],
];
const OTHER_ACTIONS = [
  'suggestion',
  'left',
  'right',
  'emoji',
  'insert',
  'undo',
];

let dictionary: Dictionary;

beforeAll(async () => {
  dictionary = (await loadDictionary('en'))!;
});

installFakeTimers();

interface Step {
  actions: string[];
  responseCount: number;
}

async function performSteps(initialText: string, steps: Step[]) {
  const inputMethod = new DelayedInputMethod();
  const { keyboard, findKey, tapPoint } = createHeadlessKeyboard(inputMethod);
  const { typing, fieldEditor } = keyboard;
  keyboard.setAutocorrect(() => new AutocorrectSession(dictionary, new Set()));
  inputMethod.focusField(sampleFields.multiLine, initialText);
  await inputMethod.deliverResponses();

  function performAction(action: string) {
    switch (action) {
      case 'suggestion':
        return typing.selectSuggestion(
          typing.suggestions.state.get().words?.candidates[0] ?? '',
        );
      case 'left':
      case 'right':
        return typing.moveCursor(action);
      case 'emoji':
        return keyboard.insertEmoji('👍🏽');
      case 'insert':
        return keyboard.insertText('It ships today. ', keyboard.state.get());
      case 'undo':
        return fieldEditor.undoEdit();
      default:
        return tapPoint(getKeyCenter(findKey(action)!));
    }
  }

  for (const { actions, responseCount } of steps) {
    actions.forEach(performAction);
    await inputMethod.deliverResponses(responseCount);
  }
  return inputMethod.text;
}

test("the typed text does not depend on how late the other app's responses arrive", async () => {
  const step = fc.record({
    actions: fc.constantFrom(
      ...KEY_SEQUENCES,
      ...OTHER_ACTIONS.map(action => [action]),
    ),
    responseCount: fc.nat(3),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom('', 'Your parcel is late. '.repeat(20)),
      fc.array(step, { maxLength: 30, size: 'max' }),
      async (initialText, steps) => {
        const undelayedSteps = steps.map(({ actions }) => ({
          actions,
          responseCount: Infinity,
        }));
        expect(await performSteps(initialText, steps)).toBe(
          await performSteps(initialText, undelayedSteps),
        );
      },
    ),
    { numRuns: 30 },
  );
});
