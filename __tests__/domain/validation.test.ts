import cases from '../../server/tests/validation_cases.json';
import {
  getConflictedCopyTitle,
  normalizeShortcut,
  validateCategoryName,
  validateEmail,
  validateTemplate,
} from '../../src/domain/validation';

const VALID_DRAFT = { title: 'Title', body: 'Body', shortcut: '' };

function expandValue(value) {
  return typeof value === 'string' ? value : value.text.repeat(value.repeat);
}

function isValid(field, value) {
  return field === 'categoryName'
    ? validateCategoryName(value, []) === null
    : !(field in validateTemplate({ ...VALID_DRAFT, [field]: value }));
}

describe('the rules shared with the server', () => {
  test.each(cases.fields)('$field: $name', ({ field, value, valid }) => {
    expect(isValid(field, expandValue(value))).toBe(valid);
  });

  test.each(
    cases.fields.filter(row => row.field === 'shortcut' && 'stored' in row),
  )('the stored shortcut: $name', ({ value, stored }) => {
    expect(normalizeShortcut(expandValue(value))).toBe(
      expandValue(stored ?? ''),
    );
  });

  test.each(cases.siblingNames)(
    '$first and $second are duplicates: $duplicate',
    ({ first, second, duplicate }) => {
      expect(validateCategoryName(second, [first]) !== null).toBe(duplicate);
    },
  );

  test.each(cases.conflictedCopyTitles)(
    'the conflicted copy of $title',
    ({ title, expected }) => {
      expect(getConflictedCopyTitle(title)).toBe(expected);
    },
  );
});

test('each invalid field of a template has its own message', () => {
  expect(
    validateTemplate({ title: ' ', body: 'a'.repeat(4001), shortcut: 'a b' }),
  ).toEqual({
    title: 'Enter a title',
    body: 'Use 4000 characters or fewer',
    shortcut: 'A shortcut can’t contain spaces',
  });
});

test.each([
  [' Maya@Northwind.example ', true],
  ['maya', false],
  ['maya chen@northwind.example', false],
])('the email "%s" is valid: %s', (email, expected) => {
  expect(validateEmail(email) === null).toBe(expected);
});
