import { KEYBOARD_LANGUAGE_OPTIONS } from '../../../src/constants/languages';
import {
  createGeometry,
  createPopup,
  findKeyAt,
  findPopupIndex,
  getKeyCenter,
} from '../../../src/keyboard/input/geometry';
import {
  createLayout,
  type KeyLayout,
} from '../../../src/keyboard/input/layouts';

const PAGES = ['letters', 'symbols', 'moreSymbols'] as const;
const LANGUAGES = KEYBOARD_LANGUAGE_OPTIONS.map(({ value }) => value);
const NARROW_SIZE = { width: 316, height: 200 };

function getTexts(layout: KeyLayout) {
  return layout.flatMap(({ keys }) =>
    keys.flatMap(key => (key.type === 'character' ? [key.text] : [])),
  );
}

function getAlternates(layout: KeyLayout) {
  return layout.flatMap(({ keys }) =>
    keys.flatMap(key => (key.type === 'character' ? key.alternates : [])),
  );
}

test.each([
  ['en', 'qwerty', ''],
  ['fr', 'azerty', 'àâæçéèêëîïôœùûüÿ'],
  ['de', 'qwertz', 'äöüß'],
  ['es', 'qwerty', 'áéíóúüñ'],
  ['it', 'qwerty', 'àèéìòù'],
  ['pt', 'qwerty', 'áâãàçéêíóôõú'],
] as const)('%s is %s, with its whole alphabet', (language, start, accents) => {
  const layout = createLayout(language, 'text', 'letters');
  expect(getTexts(layout).slice(0, 6).join('')).toBe(start);
  expect([...getTexts(layout), ...getAlternates(layout)]).toEqual(
    expect.arrayContaining([...`abcdefghijklmnopqrstuvwxyz${accents}`]),
  );
});

test('every printable ASCII symbol has a key, as a password may need it', () => {
  const texts = PAGES.flatMap(page =>
    getTexts(createLayout('en', 'text', page)),
  );
  expect(texts).toEqual(
    expect.arrayContaining([...'0123456789!"#$%&\'()*+,-./:;<=>?@[\\]^_`{|}~']),
  );
});

test.each([
  ['email', '@.'],
  ['url', '/.'],
  ['number', '0123456789-,.'],
  ['phone', '0123456789+*#'],
  ['datetime', '0123456789/.:-'],
] as const)('the first page of a %s field has %s', (variant, expected) => {
  expect(getTexts(createLayout('en', variant, 'letters'))).toEqual(
    expect.arrayContaining([...expected]),
  );
});

describe.each(LANGUAGES)('the %s keys on a narrow phone', language => {
  const geometries = PAGES.map(page =>
    createGeometry(createLayout(language, 'url', page), NARROW_SIZE),
  );

  test('stay inside the area and are found at their centers', () => {
    for (const geometry of geometries) {
      for (const key of geometry.keys) {
        expect(key.x).toBeGreaterThanOrEqual(0);
        expect(key.x + key.width).toBeLessThan(NARROW_SIZE.width + 0.01);
        expect(findKeyAt(geometry, getKeyCenter(key))).toBe(key);
      }
    }
  });

  test('open popups inside the area, with the first alternate under the finger', () => {
    for (const key of geometries.flatMap(({ keys }) => keys)) {
      const { definition } = key;
      if (definition.type === 'character' && definition.alternates.length > 0) {
        const { alternates } = definition;
        const popup = createPopup(key, alternates, NARROW_SIZE.width);
        const index = findPopupIndex(popup, getKeyCenter(key).x);
        expect(popup.texts[index]).toBe(alternates[0]);
        expect([...popup.texts].sort()).toEqual([...alternates].sort());
        expect(popup.x).toBeGreaterThan(-0.01);
        expect(popup.x + popup.cellWidth * alternates.length).toBeLessThan(
          NARROW_SIZE.width + 0.01,
        );
      }
    }
  });
});
