import fc from 'fast-check';
import { sampleFields } from '../../../dev/fakes/sampleFields';
import {
  CURSOR_SLIDE_THRESHOLD_DP,
  CURSOR_STEP_DP,
  FUNCTION_KEY_LONG_PRESS_MS,
  LONG_PRESS_MS,
  REPEAT_DELAY_MS,
} from '../../../src/keyboard/input/TouchTracker';
import {
  flushEvents,
  installFakeTimers,
  openKeyboard,
} from '../support/openKeyboard';

installFakeTimers();

describe('overlapping touches', () => {
  test('h down, i down, h up, i up types "hi"', async () => {
    const { touches, getCenter, inputMethod } = await openKeyboard();
    touches.startTouch(0, getCenter('h'));
    touches.startTouch(1, getCenter('i'));
    touches.endTouch(0, getCenter('h'));
    touches.endTouch(1, getCenter('i'));
    expect(inputMethod.text).toBe('hi');
  });

  test('random text comes back unchanged, in whichever order the fingers lift', async () => {
    const fraction = fc.double({ min: 0.01, max: 0.99, noNaN: true });
    const keystroke = fc.record({
      character: fc.constantFrom(..."abcdefghijklmnopqrstuvwxyzAEIQZ   .,'?1€"),
      offsetX: fraction,
      offsetY: fraction,
      releasedIndexes: fc.array(fc.nat(), { maxLength: 2 }),
      deliversEvents: fc.boolean(),
    });
    await fc.assert(
      fc.asyncProperty(
        fc.array(keystroke, { maxLength: 60, size: 'max' }),
        async keystrokes => {
          const { keyboard, touches, prepareKey, inputMethod } =
            await openKeyboard(sampleFields.chat);
          const heldTouches: { id: number; x: number; y: number }[] = [];
          const releaseTouch = (index: number) =>
            heldTouches
              .splice(index % heldTouches.length, 1)
              .forEach(touch => touches.endTouch(touch.id, touch));

          for (const [index, stroke] of keystrokes.entries()) {
            // A typist waits for a key that changes the page or the case.
            const previous = keystrokes[index - 1]?.character ?? '';
            const { page } = keyboard.typing.state.get();
            if (
              page !== 'letters' ||
              previous === ' ' ||
              keyboard.typing.shift.isActive
            ) {
              touches.endTouch(index, heldTouches.at(-1) ?? { x: 0, y: 0 });
            }
            if (stroke.character === ' ' && previous === ' ') {
              jest.advanceTimersByTime(1000);
            }
            const key = prepareKey(stroke.character)!;
            const touch = {
              id: index + 1,
              x: key.x + stroke.offsetX * key.width,
              y: key.y + stroke.offsetY * key.height,
            };
            touches.startTouch(touch.id, touch);
            heldTouches.push(touch);
            stroke.releasedIndexes.forEach(releaseTouch);
            if (stroke.deliversEvents) {
              await flushEvents();
            }
          }
          while (heldTouches.length > 0) {
            releaseTouch(0);
          }

          expect(inputMethod.text).toBe(
            keystrokes.map(({ character }) => character).join(''),
          );
        },
      ),
    );
  });

  test('a second finger types "?" while the symbols key is down, and the letters return', async () => {
    const { keyboard, touches, getCenter, inputMethod } = await openKeyboard();
    const symbolsPoint = getCenter('symbols');
    touches.startTouch(1, symbolsPoint);
    touches.startTouch(2, getCenter('?'));
    touches.endTouch(2, getCenter('?'));
    touches.endTouch(1, symbolsPoint);
    expect(inputMethod.text).toBe('?');
    expect(keyboard.typing.state.get().page).toBe('letters');
  });

  test('a held Shift capitalizes every letter until it is released', async () => {
    const { touches, getCenter, tapKeys, inputMethod } = await openKeyboard();
    touches.startTouch(1, getCenter('shift'));
    tapKeys('u', 'p', 's');
    touches.endTouch(1, getCenter('shift'));
    tapKeys('x');
    expect(inputMethod.text).toBe('UPSx');
  });

  test('a held Shift also capitalizes at the start of a sentence', async () => {
    const { touches, getCenter, tapKeys, inputMethod } = await openKeyboard(
      sampleFields.chat,
    );
    touches.startTouch(1, getCenter('shift'));
    tapKeys('o', 'k');
    touches.endTouch(1, getCenter('shift'));
    expect(inputMethod.text).toBe('OK');
  });

  test('a second finger on the bar above the keys types nothing', async () => {
    const { touches, getCenter, tapPoint, inputMethod } = await openKeyboard();
    touches.startTouch(1, getCenter('a'));
    tapPoint({ x: 100, y: -24 });
    touches.endTouch(1, getCenter('a'));
    expect(inputMethod.text).toBe('a');
  });

  test('a letter that is still down is typed before Backspace acts', async () => {
    const { touches, getCenter, tapKeys, inputMethod } = await openKeyboard(
      sampleFields.search,
      'a',
    );
    touches.startTouch(1, getCenter('b'));
    tapKeys('backspace');
    touches.endTouch(1, getCenter('b'));
    expect(inputMethod.text).toBe('a');
  });
});

describe('one touch', () => {
  test('the margin beside a short row belongs to its outer key', async () => {
    const { tapPoint, getCenter, inputMethod } = await openKeyboard();
    tapPoint({ x: -2, y: getCenter('a').y });
    tapPoint({ x: 370, y: getCenter('l').y });
    expect(inputMethod.text).toBe('al');
  });

  test('a finger that drifts just over the edge keeps its key', async () => {
    const { touches, getCenter, findKey, inputMethod } = await openKeyboard();
    touches.startTouch(0, getCenter('f'));
    touches.endTouch(0, { x: findKey('g')!.x + 8, y: getCenter('g').y });
    expect(inputMethod.text).toBe('f');
  });

  test('a finger that slides to another key types that key', async () => {
    const { touches, getCenter, inputMethod } = await openKeyboard();
    touches.startTouch(0, getCenter('f'));
    touches.endTouch(0, getCenter('j'));
    expect(inputMethod.text).toBe('j');
  });

  test('a slide from the symbols key types one symbol and returns to the letters', async () => {
    const { touches, getCenter, tapKeys, inputMethod } = await openKeyboard();
    touches.startTouch(1, getCenter('symbols'));
    touches.endTouch(1, getCenter('7'));
    tapKeys('a');
    expect(inputMethod.text).toBe('7a');
  });

  test('a cancelled touch types nothing', async () => {
    const { touches, getCenter, inputMethod } = await openKeyboard();
    touches.startTouch(0, getCenter('a'));
    touches.cancelTouch(0);
    touches.endTouch(0, getCenter('a'));
    expect(inputMethod.text).toBe('');
  });

  test('a key that is down when the field changes is not typed into the next field', async () => {
    const { touches, getCenter, focusField, inputMethod } =
      await openKeyboard();
    touches.startTouch(0, getCenter('a'));
    await focusField(sampleFields.email);
    touches.endTouch(0, getCenter('a'));
    expect(inputMethod.text).toBe('');
  });

  test('each press gives haptic feedback', async () => {
    const { tapKeys, inputMethod } = await openKeyboard();
    tapKeys('a', 'shift', 'backspace');
    expect(inputMethod.hapticFeedbackCount).toBe(3);
  });
});

describe('long press', () => {
  test('releasing in place types the hinted digit', async () => {
    const { touches, getCenter, inputMethod } = await openKeyboard();
    for (const letter of 'qeop') {
      touches.startTouch(0, getCenter(letter));
      jest.advanceTimersByTime(LONG_PRESS_MS);
      touches.endTouch(0, getCenter(letter));
    }
    expect(inputMethod.text).toBe('1390');
  });

  test("releasing in place types the language's most frequent accent", async () => {
    const { keyboard, touches, getCenter, inputMethod } = await openKeyboard();
    keyboard.typing.setLanguage('fr');
    touches.startTouch(0, getCenter('e'));
    jest.advanceTimersByTime(LONG_PRESS_MS);
    touches.endTouch(0, getCenter('e'));
    expect(inputMethod.text).toBe('é');
  });

  test('a slide selects another accent, in the case of Shift', async () => {
    const { touches, getCenter, inputMethod } = await openKeyboard(
      sampleFields.chat,
    );
    touches.startTouch(0, getCenter('u'));
    jest.advanceTimersByTime(LONG_PRESS_MS);
    const { x, y, texts, cellWidth } = touches.state.get().popup!;
    touches.endTouch(0, { x: x + (texts.indexOf('ü') + 0.5) * cellWidth, y });
    expect(inputMethod.text).toBe('Ü');
    expect(touches.state.get().popup).toBeNull();
  });

  test('Shift locks', async () => {
    const { touches, getCenter, tapKeys, inputMethod } = await openKeyboard();
    touches.startTouch(1, getCenter('shift'));
    jest.advanceTimersByTime(FUNCTION_KEY_LONG_PRESS_MS);
    touches.endTouch(1, getCenter('shift'));
    tapKeys('o', 'k');
    expect(inputMethod.text).toBe('OK');
  });

  test("the space bar opens the system's keyboard picker and types nothing", async () => {
    const { touches, getCenter, inputMethod } = await openKeyboard();
    const showInputPicker = jest.spyOn(inputMethod, 'showInputPicker');
    touches.startTouch(0, getCenter(' '));
    jest.advanceTimersByTime(FUNCTION_KEY_LONG_PRESS_MS);
    touches.endTouch(0, getCenter(' '));
    expect(showInputPicker).toHaveBeenCalledTimes(1);
    expect(inputMethod.text).toBe('');
  });
});

describe('a held Backspace', () => {
  test('repeats faster the longer it is held', async () => {
    const { touches, getCenter, inputMethod } = await openKeyboard(
      sampleFields.search,
      'x'.repeat(200),
    );
    const countDeletionsInOneSecond = () => {
      const { length } = inputMethod.text;
      jest.advanceTimersByTime(1000);
      return length - inputMethod.text.length;
    };
    touches.startTouch(0, getCenter('backspace'));
    jest.advanceTimersByTime(REPEAT_DELAY_MS);
    const firstCount = countDeletionsInOneSecond();
    expect(firstCount).toBeGreaterThan(5);
    expect(countDeletionsInOneSecond()).toBeGreaterThan(2 * firstCount);
  });

  test('stops when the keyboard hides', async () => {
    const { touches, getCenter, inputMethod } = await openKeyboard();
    touches.startTouch(0, getCenter('backspace'));
    inputMethod.hideKeyboard();
    await flushEvents();
    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('a slide on the space bar', () => {
  async function slide(text: string, stepCount: number) {
    const context = await openKeyboard(sampleFields.search, text);
    const sendKey = jest.spyOn(context.inputMethod, 'sendKey');
    const { x, y } = context.getCenter(' ');
    const distance =
      CURSOR_SLIDE_THRESHOLD_DP + (stepCount - 0.5) * CURSOR_STEP_DP;
    context.touches.startTouch(0, { x, y });
    context.touches.moveTouch(0, { x: x - distance, y });
    context.touches.endTouch(0, { x: x - distance, y });
    return { ...context, sendKey };
  }

  test('moves the cursor by graphemes and types no space', async () => {
    const { tapKeys, inputMethod } = await slide('ab👍🏽c', 2);
    tapKeys('x');
    expect(inputMethod.text).toBe('abx👍🏽c');
  });

  test('sends no arrow key past the start of the text', async () => {
    const { sendKey } = await slide('ab', 6);
    expect(sendKey).toHaveBeenCalledTimes(2);
  });
});
