import fc from 'fast-check';
import {
  fillPlaceholders,
  getAutomaticValues,
  listPlaceholders,
  parseSegments,
} from '../../src/domain/placeholders';

const SENDER = {
  displayName: 'Maya Chen',
  email: 'maya@northwind.example',
  companyName: 'Northwind',
};
const NOW = new Date(2027, 0, 10);

const listNames = (body, knownValues?) =>
  listPlaceholders(body, knownValues).map(({ name }) => name);
const fillBody = (body, values = {}) =>
  fillPlaceholders(body, new Map(Object.entries(values)));

describe('parseSegments', () => {
  test.each([
    ['{{name}}', 'name', null],
    ['{{ Order Number }}', 'Order Number', null],
    ['{{name|there}}', 'name', 'there'],
    ['{{ name | dear customer }}', 'name', 'dear customer'],
    ['{{name|}}', 'name', ''],
    ['{{choice|a|b}}', 'choice', 'a|b'],
    ['{{order_id-2.b}}', 'order_id-2.b', null],
    ['{{اسم}}', 'اسم', null],
    ['{{नाम}}', 'नाम', null],
    [`{{${'a'.repeat(40)} }}`, 'a'.repeat(40), null],
  ])('reads %s as a placeholder', (body, name, defaultValue) => {
    expect(parseSegments(body)).toMatchObject([
      { type: 'placeholder', name, defaultValue },
    ]);
  });

  test.each([
    '{name}',
    '{{}}',
    '{{1st}}',
    '{{name',
    '{{"a": 1}}',
    '{{name|two\nlines}}',
    '{{name|{x}}}',
    `{{${'a'.repeat(41)}}}`,
  ])('reads %j as text', body => {
    expect(parseSegments(body)).toEqual([{ type: 'text', text: body }]);
  });

  test('returns segments that join to the body', () => {
    const bodies = fc
      .array(fc.constantFrom('{{', '}}', '{', '|', ' ', 'a', '\n', '😀'))
      .map(parts => parts.join(''));

    fc.assert(
      fc.property(bodies, body => {
        const texts = parseSegments(body).map(({ text }) => text);
        expect(texts.join('')).toBe(body);
      }),
    );
  });
});

describe('listPlaceholders', () => {
  test('lists every name in order', () => {
    expect(listNames('Order {{id}} ships {{day}}')).toEqual(['id', 'day']);
  });

  test('lists a repeated name once, ignoring case', () => {
    expect(listNames('{{Name}} {{id}} {{ name }}')).toEqual(['Name', 'id']);
  });

  test('omits the placeholders that fill themselves', () => {
    const body = '{{me.name}} {{me.email}} {{company.name}} {{today}} {{id}}';

    expect(listNames(body, getAutomaticValues(SENDER, NOW))).toEqual(['id']);
  });

  test('asks for me.name when the account has no name', () => {
    const values = getAutomaticValues({ ...SENDER, displayName: '' }, NOW);

    expect(listNames('{{me.name}}', values)).toEqual(['me.name']);
  });
});

describe('fillPlaceholders', () => {
  test('fills every occurrence of a name', () => {
    expect(fillBody('{{name}}, {{Name}}!', { name: 'Ana' })).toBe('Ana, Ana!');
  });

  test('fills the account values and the date', () => {
    const text = fillPlaceholders(
      '{{me.name}} <{{me.email}}>, {{company.name}}, {{today}}',
      getAutomaticValues(SENDER, NOW),
    );

    expect(text).toMatch(
      /^Maya Chen <maya@northwind\.example>, Northwind, .*10.*2027/,
    );
  });

  test('uses the default for a blank value', () => {
    expect(fillBody('Hi {{name|there}}', { name: ' ' })).toBe('Hi there');
  });

  test('gives an occurrence without a default that of its name', () => {
    expect(fillBody('{{a}} {{a|x}} {{a|y}}')).toBe('x x y');
  });

  test('returns null while a required value is missing', () => {
    expect(fillBody('Order {{id}} ships {{day}}', { id: '7' })).toBeNull();
  });

  test('inserts a value literally', () => {
    expect(fillBody('{{a}} {{b}}', { a: '{{b}} $&', b: '2' })).toBe(
      '{{b}} $& 2',
    );
  });

  test('keeps other braces, blank lines and bullets', () => {
    const body = 'Use {code} or {{1}}:\n\n- one\n- two\n';

    expect(fillBody(body)).toBe(body);
  });
});
