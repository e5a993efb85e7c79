import { act, fireEvent, screen } from '@testing-library/react-native';
import { sampleFields } from '../../../dev/fakes/sampleFields';
import { REPEAT_DELAY_MS } from '../../../src/keyboard/input/TouchTracker';
import { createSignedInStore } from '../../support/signedInStore';
import {
  createKeyTouch,
  getButton,
  renderKeyboard,
  typeText,
} from '../support/renderKeyboard';

type Touch = ReturnType<typeof createKeyTouch>;

const BUTTON_TOUCH = { identifier: 0, pageX: 100, pageY: -24 };

afterEach(() => jest.useRealTimers());

/** A gesture as Android delivers it: every finger's events go to the first finger's view. */
async function holdButton(name: string) {
  const button = getButton(name);
  let touches: Touch[] = [];
  const dispatchTouch = (eventName: string, touch: Touch) =>
    fireEvent(button, eventName, {
      nativeEvent: { touches, changedTouches: [touch] },
    });
  const startTouch = (touch: Touch) =>
    act(async () => {
      touches = [...touches, touch];
      dispatchTouch('touchStart', touch);
    });
  await startTouch(BUTTON_TOUCH);
  return {
    button,
    startTouch,
    releaseButton: () =>
      act(async () => {
        touches = touches.filter(touch => touch !== BUTTON_TOUCH);
        fireEvent.press(button);
        dispatchTouch('touchEnd', BUTTON_TOUCH);
      }),
  };
}

async function holdShortcutMatch() {
  const { inputMethod } = await renderKeyboard(
    await createSignedInStore({
      templates: [{ title: 'Greeting', body: 'hello ', shortcut: 'hi' }],
    }),
    sampleFields.noSuggestions,
  );
  await typeText('/hi');
  await screen.findByRole('button', { name: 'Greeting' });
  return { inputMethod, ...(await holdButton('Greeting')) };
}

test('a key hit while a suggestion is held is typed after the suggestion', async () => {
  const { inputMethod, startTouch, releaseButton } = await holdShortcutMatch();
  await startTouch(createKeyTouch('j', 1));
  await releaseButton();
  expect(inputMethod.text).toBe('hello j');
});

test('the suggestion stays mounted for the next key of the gesture', async () => {
  const { inputMethod, button, startTouch, releaseButton } =
    await holdShortcutMatch();
  await startTouch(createKeyTouch('j', 1));
  await releaseButton();
  expect(button).toBeOnTheScreen();
  await startTouch(createKeyTouch('o', 0));
  expect(inputMethod.text).toBe('hello jo');
});

test('the next key of the gesture does not press the suggestion again', async () => {
  const { startTouch, releaseButton } = await holdShortcutMatch();
  const { onStartShouldSetResponderCapture } = screen.root.props;
  const keyTouch = createKeyTouch('j', 1);
  const event = { nativeEvent: { touches: [BUTTON_TOUCH, keyTouch] } };
  await startTouch(keyTouch);
  expect(onStartShouldSetResponderCapture(event)).toBe(false);
  await releaseButton();
  expect(onStartShouldSetResponderCapture(event)).toBe(true);
});

test('an unfinished gesture does not keep the suggestions for the next field', async () => {
  const { inputMethod, startTouch } = await holdShortcutMatch();
  await startTouch(createKeyTouch('j', 1));
  await act(async () => inputMethod.focusField(sampleFields.password));
  expect(screen.queryByLabelText('Suggestions')).toBeNull();
});

test('Backspace does not repeat when its release never arrives', async () => {
  const { inputMethod, startTouch, releaseButton } = await holdShortcutMatch();
  jest.useFakeTimers();
  await startTouch(createKeyTouch('Backspace', 1));
  await releaseButton();
  await act(async () => jest.advanceTimersByTime(2 * REPEAT_DELAY_MS));
  expect(inputMethod.text).toBe('hello');
});

test('a key hit while Paste is held follows the pasted text', async () => {
  const { inputMethod, clipboard } = await renderKeyboard(
    await createSignedInStore(),
    sampleFields.noSuggestions,
  );
  clipboard.text = '#4821';
  const { startTouch, releaseButton } = await holdButton('Paste');
  await startTouch(createKeyTouch('.', 1));
  await releaseButton();
  expect(inputMethod.text).toBe('#4821.');
});
