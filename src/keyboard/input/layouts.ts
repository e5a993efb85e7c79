import type { KeyboardLanguage } from '../../constants/languages';
import type { FieldVariant } from './fieldTraits';
import { languageLayouts } from './languages';

export type KeyPage = 'letters' | 'symbols' | 'moreSymbols';

interface CharacterKey {
  type: 'character';
  text: string;
  /** What a long press offers. The first is preselected. */
  alternates: readonly string[];
  /** The small label in the key's corner. */
  hint?: string;
  /** Drawn like the modifier keys. */
  isSecondary?: boolean;
}

export type KeyDefinition = (
  | CharacterKey
  | { type: 'page'; page: KeyPage }
  | {
      type:
        'shift' | 'backspace' | 'space' | 'enter' | 'emoji' | 'switchKeyboard';
    }
) & {
  /** In columns; 1 by default. Keys with `fill` share the rest of the row. */
  width?: number | 'fill';
};

export interface KeyRow {
  columnCount: number;
  keys: readonly KeyDefinition[];
}

export type KeyLayout = readonly KeyRow[];

const DIGITS = '1234567890';
const DOMAIN_SUFFIXES = ['.com', '.net', '.org', '.eu'];

const SYMBOL_ALTERNATES: Record<string, string> = {
  '1': '¹½⅓¼',
  '2': '²⅔',
  '3': '³¾',
  '#': '№',
  $: '€£¥¢₹',
  '-': '–—·',
  '+': '±',
  '(': '[{<',
  ')': ']}>',
  '*': '†★',
  '"': '“”„«»',
  "'": '’‘‚',
  '!': '¡',
  '?': '¿',
  '%': '‰',
  '=': '≠≈',
  '.': ',?!\'"-:;@',
};

const PAD_ALTERNATES: Record<string, string> = {
  '-': '+()/*',
  '.': ':',
  '#': ',;.',
};

const PAD_BOTTOM_ROWS: Partial<Record<FieldVariant, string>> = {
  number: ',0.',
  phone: '*+0#',
  datetime: '/.0:',
};

const VARIANT_KEY_TEXTS: Partial<Record<FieldVariant, string>> = {
  email: '@',
  url: '/',
};

/** Its long press starts a template shortcut without leaving the letters. */
const COMMA_KEY: CharacterKey = {
  type: 'character',
  text: ',',
  alternates: ['/'],
  hint: '/',
};

function createCharacterKey(
  text: string,
  alternatesByText = SYMBOL_ALTERNATES,
): CharacterKey {
  const alternates = [...(alternatesByText[text] ?? '')];
  return { type: 'character', text, alternates };
}

function createSymbolKeys(texts: string): CharacterKey[] {
  return [...texts].map(text => createCharacterKey(text));
}

function createBottomRow(page: KeyPage, variant: FieldVariant): KeyRow {
  const isLetterPage = page === 'letters';
  const variantText = VARIANT_KEY_TEXTS[variant];
  const periodKey = createCharacterKey('.');
  return {
    columnCount: 10,
    keys: [
      { type: 'page', page: isLetterPage ? 'symbols' : 'letters', width: 1.5 },
      {
        ...(variantText ? createCharacterKey(variantText) : COMMA_KEY),
        isSecondary: true,
      },
      { type: isLetterPage ? 'emoji' : 'switchKeyboard' },
      { type: 'space', width: 'fill' },
      {
        ...periodKey,
        alternates: variantText ? DOMAIN_SUFFIXES : periodKey.alternates,
        isSecondary: true,
      },
      { type: 'enter', width: 1.5 },
    ],
  };
}

function createRows(
  [topKeys, middleKeys, lowerKeys]: [
    CharacterKey[],
    CharacterKey[],
    CharacterKey[],
  ],
  modifierKey: KeyDefinition,
): KeyRow[] {
  const columnCount = topKeys.length;
  return [
    { columnCount, keys: topKeys },
    { columnCount, keys: middleKeys },
    {
      columnCount,
      keys: [
        { ...modifierKey, width: 'fill' },
        ...lowerKeys,
        { type: 'backspace', width: 'fill' },
      ],
    },
  ];
}

function createLetterRows(language: KeyboardLanguage): KeyRow[] {
  const { letterRows, accents } = languageLayouts[language];
  const createKeys = (letters: string): CharacterKey[] =>
    [...letters].map(letter => createCharacterKey(letter, accents));
  const topKeys = createKeys(letterRows[0]).map((key, index) => {
    const digit = DIGITS[index];
    if (digit === undefined) {
      return key;
    }
    // English words need the digit more often than an accent.
    const alternates = [...key.alternates];
    alternates.splice(language === 'en' ? 0 : 1, 0, digit);
    return { ...key, alternates, hint: digit };
  });
  return createRows(
    [topKeys, createKeys(letterRows[1]), createKeys(letterRows[2])],
    { type: 'shift' },
  );
}

function createSymbolRows(
  [top, middle, lower]: [string, string, string],
  otherPage: KeyPage,
): KeyRow[] {
  return createRows(
    [createSymbolKeys(top), createSymbolKeys(middle), createSymbolKeys(lower)],
    { type: 'page', page: otherPage },
  );
}

function createPadLayout(bottomTexts: string): KeyLayout {
  const createKeys = (texts: string): KeyDefinition[] =>
    [...texts].map(text => ({
      ...createCharacterKey(text, PAD_ALTERNATES),
      isSecondary: !DIGITS.includes(text),
    }));
  const [leftTexts = '', rightTexts = ''] = bottomTexts.split('0');
  const leftKeys = createKeys(leftTexts).map(key => ({
    ...key,
    width: 1 / leftTexts.length,
  }));
  const rows: KeyDefinition[][] = [
    createKeys('123-'),
    [...createKeys('456'), { type: 'space' }],
    [...createKeys('789'), { type: 'backspace' }],
    [...leftKeys, ...createKeys(`0${rightTexts}`), { type: 'enter' }],
  ];
  return rows.map(keys => ({ columnCount: 4, keys }));
}

export function isPadVariant(variant: FieldVariant): boolean {
  return variant in PAD_BOTTOM_ROWS;
}

export function createLayout(
  language: KeyboardLanguage,
  variant: FieldVariant,
  page: KeyPage,
): KeyLayout {
  const padBottomTexts = PAD_BOTTOM_ROWS[variant];
  if (padBottomTexts !== undefined) {
    return createPadLayout(padBottomTexts);
  }
  const bottomRow = createBottomRow(page, variant);
  switch (page) {
    case 'letters':
      return [...createLetterRows(language), bottomRow];
    case 'symbols':
      return [
        ...createSymbolRows([DIGITS, '@#$_&-+()/', '*"\':;!?'], 'moreSymbols'),
        bottomRow,
      ];
    case 'moreSymbols':
      return [
        ...createSymbolRows(
          ['~`|•€£¥×÷§', '^°={}[]<>\\', '%©®™✓…¢'],
          'symbols',
        ),
        bottomRow,
      ];
  }
}
