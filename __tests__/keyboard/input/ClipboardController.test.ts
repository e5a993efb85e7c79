import { sampleFields } from '../../../dev/fakes/sampleFields';
import { TextBuffer } from '../../../src/keyboard/input/TextBuffer';
import { openKeyboard } from '../support/openKeyboard';

test('Paste says "Nothing to paste" when the clipboard holds an image', async () => {
  const { keyboard, inputMethod } = await openKeyboard();
  await keyboard.clipboard.paste();
  expect(keyboard.state.get().notice?.message).toBe('Nothing to paste');
  expect(inputMethod.text).toBe('');
});

test('Paste is dropped if the field changes while the clipboard is read', async () => {
  const { keyboard, clipboard, focusField, inputMethod } = await openKeyboard();
  jest.spyOn(clipboard, 'readText').mockImplementation(async () => {
    await focusField(sampleFields.password);
    return 'text';
  });
  await keyboard.clipboard.paste();
  expect(inputMethod.text).toBe('');
});

test("Paste goes to the open panel's input, not to the other app", async () => {
  const { keyboard, clipboard, inputMethod } = await openKeyboard();
  const target = { buffer: new TextBuffer(), onPaste: jest.fn() };
  keyboard.openPanel({ name: 'reply' });
  keyboard.clipboard.setPasteTarget(target);
  clipboard.text = 'Where is\nmy order?';
  await keyboard.clipboard.paste();
  expect(target.buffer.state.get().text).toBe('Where is\nmy order?');
  expect(target.onPaste).toHaveBeenCalledTimes(1);
  expect(inputMethod.text).toBe('');
});

test('Paste refuses a text that a panel input could not draw', async () => {
  const { keyboard, clipboard } = await openKeyboard();
  const buffer = new TextBuffer();
  clipboard.text = 'x'.repeat(500_000);
  await keyboard.clipboard.paste(buffer);
  expect(buffer.state.get().text).toBe('');
  expect(keyboard.state.get().notice?.message).toMatch('too long');
});
