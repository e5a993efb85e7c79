import { createHeadlessKeyboard } from '../../../benchmarks/support/createHeadlessKeyboard';
import {
  sampleFields,
  type FieldDescription,
} from '../../../dev/fakes/sampleFields';
import { getKeyCenter } from '../../../src/keyboard/input/geometry';

export { flushEvents } from '../../../benchmarks/support/createHeadlessKeyboard';

/** `flushEvents` needs the real `setImmediate`. */
export function installFakeTimers() {
  beforeEach(() => jest.useFakeTimers({ doNotFake: ['setImmediate'] }));
  afterEach(() => jest.useRealTimers());
}

/** A keyboard without React, shown for `field`. */
export async function openKeyboard(
  field: FieldDescription = sampleFields.search,
  text = '',
) {
  const headless = createHeadlessKeyboard();
  await headless.focusField(field, text);
  const { keyboard, findKey, prepareKey, tapPoint } = headless;
  const getCenter = (name: string) => getKeyCenter(findKey(name)!);
  return {
    ...headless,
    touches: keyboard.touches,
    getCenter,
    /** Taps each named key as it is, without touching Shift. */
    tapKeys: (...names: string[]) =>
      names.forEach(name => tapPoint(getCenter(name))),
    typeText: (characters: string) =>
      [...characters].forEach(character =>
        tapPoint(getKeyCenter(prepareKey(character)!)),
      ),
    insertText: (body: string, trigger?: string) =>
      keyboard.insertText(body, {
        sessionId: keyboard.state.get().sessionId,
        trigger,
      }),
  };
}
