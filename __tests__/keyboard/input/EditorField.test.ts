import { FakeInputMethod } from '../../../dev/fakes/FakeInputMethod';
import { sampleFields } from '../../../dev/fakes/sampleFields';
import { EditorField } from '../../../src/keyboard/input/EditorField';
import { flushEvents } from '../support/openKeyboard';

async function createField(text: string) {
  const inputMethod = new FakeInputMethod();
  inputMethod.focusField(sampleFields.chat, text);
  const onExternalChange = jest.fn();
  const field = new EditorField(
    inputMethod,
    inputMethod.editor!,
    onExternalChange,
  );
  inputMethod.subscribe(
    event =>
      event.type === 'textChanged' && field.applySnapshot(event.snapshot),
  );
  await flushEvents();
  onExternalChange.mockClear();
  return { inputMethod, field, onExternalChange };
}

test('a snapshot from before the last edit does not roll the mirror back', async () => {
  const { field } = await createField('');
  field.insertText('a');
  field.insertText('b');
  field.applySnapshot({
    text: { before: 'a', selected: '', after: '' },
    editCount: 1,
  });
  expect(field.getText()?.before).toBe('ab');
});

test("a snapshot from before Enter's action is stale too", async () => {
  const { field } = await createField('');
  field.performEnter();
  field.insertText('a');
  field.applySnapshot({
    text: { before: '', selected: '', after: '' },
    editCount: 1,
  });
  expect(field.getText()?.before).toBe('a');
});

test('its own edits of a long text are not reported as external changes', async () => {
  const { field, onExternalChange } = await createField('word '.repeat(200));
  field.deleteBackward();
  field.moveCursor('left');
  await flushEvents();
  field.replaceBeforeCursor('wor', 'W');
  field.insertText('x');
  await flushEvents();
  expect(onExternalChange).not.toHaveBeenCalled();
});

test('the mirror follows an app that clears its field', async () => {
  const { inputMethod, field, onExternalChange } = await createField('Sent');
  inputMethod.setText('');
  await flushEvents();
  expect(field.getText()?.before).toBe('');
  expect(onExternalChange).toHaveBeenCalledTimes(1);
});

test('the mirror recovers when the field refuses a key', async () => {
  const { field } = await createField('a');
  field.insertText('b');
  field.applySnapshot({
    text: { before: 'a', selected: '', after: '' },
    editCount: 1,
  });
  expect(field.getText()?.before).toBe('a');
});

test('the mirror recovers from a replacement that the field refuses', async () => {
  const { field } = await createField('Hello');
  const expected = { before: 'Bye', selected: '', after: '' };
  expect(await field.replaceText(expected, 'x')).toBe(false);
  expect(field.getText()?.before).toBe('Hello');
});
