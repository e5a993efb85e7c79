import { createHeadlessKeyboard } from '../../../benchmarks/support/createHeadlessKeyboard';
import { FakeClipboard } from '../../../dev/fakes/FakeClipboard';
import { FakeInputMethod } from '../../../dev/fakes/FakeInputMethod';
import { sampleFields } from '../../../dev/fakes/sampleFields';
import { KeyboardController } from '../../../src/keyboard/input/KeyboardController';
import { RETENTION_MS } from '../../../src/keyboard/input/PanelRetention';
import { TextBuffer } from '../../../src/keyboard/input/TextBuffer';
import {
  flushEvents,
  installFakeTimers,
  openKeyboard,
} from '../support/openKeyboard';

installFakeTimers();

const PRIVATE_FIELD_NAMES = [
  'password',
  'visiblePassword',
  'webPassword',
  'numberPassword',
  'noLearning',
] as const;

test('a field that had focus before the bundle loaded is private until it is known', async () => {
  const inputMethod = new FakeInputMethod();
  inputMethod.focusField(sampleFields.chat, 'Hi');
  await flushEvents();
  const keyboard = new KeyboardController({
    inputMethod,
    clipboard: new FakeClipboard(),
  });
  keyboard.connect();
  expect(keyboard.state.get().isPrivate).toBe(true);
  await flushEvents();
  expect(keyboard.state.get().isPrivate).toBe(false);
  keyboard.typing.typeCharacter('m');
  expect(inputMethod.text).toBe('Him');
});

test('a late snapshot of the previous field is ignored', async () => {
  const inputMethod = new FakeInputMethod();
  const subscribe = jest.spyOn(inputMethod, 'subscribe');
  const { keyboard, focusField } = createHeadlessKeyboard(inputMethod);
  await focusField(sampleFields.password);
  const { sessionId } = inputMethod.editor!;
  await focusField(sampleFields.chat);
  const [listener] = subscribe.mock.calls[0];
  const text = { before: 'secret', selected: '', after: '' };
  listener({
    type: 'textChanged',
    sessionId,
    snapshot: { text, editCount: 0 },
  });
  keyboard.typing.typeCharacter('h');
  expect(inputMethod.text).toBe('H');
});

describe.each(PRIVATE_FIELD_NAMES)('in a %s field', name => {
  test('Paste does not read the clipboard', async () => {
    const { keyboard, clipboard } = await openKeyboard(sampleFields[name]);
    clipboard.text = 'secret';
    await keyboard.clipboard.paste();
    await keyboard.clipboard.paste(new TextBuffer());
    expect(clipboard.readCount).toBe(0);
  });

  test('a panel cannot read the text', async () => {
    const { keyboard } = await openKeyboard(sampleFields[name], '1234');
    expect(await keyboard.readField(100)).toBeNull();
  });

  test('only the Templates panel opens', async () => {
    const { keyboard } = await openKeyboard(sampleFields[name]);
    keyboard.openPanel({ name: 'reply' });
    expect(keyboard.state.get().panel).toBeNull();
    keyboard.openPanel({ name: 'templates' });
    expect(keyboard.state.get().panel).toEqual({ name: 'templates' });
  });
});

describe('panel inputs', () => {
  async function typeReply() {
    const context = await openKeyboard(sampleFields.chat);
    const { keyboard, typeText } = context;
    const getBuffer = () =>
      keyboard.state.get().memory.getBuffer('reply.message');
    keyboard.openPanel({ name: 'reply' });
    keyboard.focusInput(getBuffer());
    typeText('late');
    return { ...context, getReplyText: () => getBuffer().state.get().text };
  }

  const OTHER_APP_FIELD = { ...sampleFields.chat, packageName: 'com.shop' };

  test('keys typed into one never reach the other app', async () => {
    const { tapKeys, getReplyText, inputMethod } = await typeReply();
    tapKeys('backspace', 'enter');
    expect(getReplyText()).toBe('lat\n');
    expect(inputMethod.text).toBe('');
    expect(inputMethod.performedActionIds).toEqual([]);
  });

  test('a key that arrives after one lost its focus reaches nothing', async () => {
    const { keyboard, tapKeys, inputMethod } = await typeReply();
    keyboard.blurInput();
    tapKeys('x');
    expect(inputMethod.text).toBe('');
  });

  test('they return, with their panel, only in the app where they were typed', async () => {
    const { keyboard, focusField, getReplyText } = await typeReply();
    await focusField(OTHER_APP_FIELD);
    expect(getReplyText()).toBe('');
    expect(keyboard.state.get().panel).toBeNull();
    jest.advanceTimersByTime(RETENTION_MS - 1);
    await focusField(sampleFields.chat);
    expect(getReplyText()).toBe('late');
    expect(keyboard.state.get().panel).toEqual({ name: 'reply' });
  });

  test('they expire after five minutes although no timer ran', async () => {
    const { inputMethod, focusField, getReplyText } = await typeReply();
    inputMethod.hideKeyboard();
    await flushEvents();
    jest.setSystemTime(Date.now() + RETENTION_MS);
    await focusField(sampleFields.chat);
    expect(getReplyText()).toBe('');
  });

  test.each([
    ['a private field', sampleFields.noLearning],
    ['a locked device', { ...sampleFields.chat, isDeviceLocked: true }],
  ])('they do not return on %s', async (_name, field) => {
    const { keyboard, focusField, getReplyText } = await typeReply();
    await focusField(field);
    expect(getReplyText()).toBe('');
    expect(keyboard.state.get().panel).toBeNull();
  });

  test('those typed in a private field are not kept', async () => {
    const { keyboard, focusField } = await openKeyboard(sampleFields.password);
    const getBuffer = () => keyboard.state.get().memory.getBuffer('fillIn.pin');
    getBuffer().setText('1234');
    await focusField(sampleFields.chat);
    expect(getBuffer().state.get().text).toBe('');
  });

  test.each([
    ['sign-out', 'signedOut', null],
    ["another user's sign-in", 'signedIn', 'other-user'],
  ] as const)('they are gone after %s', async (_name, status, userId) => {
    const { keyboard, focusField, getReplyText } = await typeReply();
    await focusField(OTHER_APP_FIELD);
    keyboard.setSession(status, userId);
    keyboard.setSession('signedIn', 'user');
    await focusField(sampleFields.chat);
    expect(getReplyText()).toBe('');
  });

  test('a panel without text does not reopen', async () => {
    const { keyboard, focusField } = await openKeyboard();
    keyboard.openPanel({ name: 'reply' });
    await focusField(sampleFields.chat);
    expect(keyboard.state.get().panel).toBeNull();
  });
});
