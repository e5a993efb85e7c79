import { createPreview } from '../../../src/components/templates/createPreview';

test('a body of 80 characters has no ellipsis', () => {
  expect(createPreview('a'.repeat(80))).toBe('a'.repeat(80));
});

test('a longer body is cut at 80 code points', () => {
  expect(createPreview('😀'.repeat(81))).toBe(`${'😀'.repeat(80)}…`);
});

test('line breaks become single spaces', () => {
  expect(createPreview('Hello,\n\nThanks!\n')).toBe('Hello, Thanks!');
});

test('a placeholder that spans the limit stays whole', () => {
  const start = `${'a'.repeat(76)}{{name}}`;

  expect(createPreview(`${start} and more`)).toBe(`${start}…`);
});

test('the ellipsis replaces a period at the limit', () => {
  const sentence = 'a'.repeat(79);

  expect(createPreview(`${sentence}. More`)).toBe(`${sentence}…`);
});
