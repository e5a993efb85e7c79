import type { KeyboardLanguage } from '../../constants/languages';

interface LanguageLayout {
  /** The name on the space bar, in the language itself. */
  name: string;
  letterRows: readonly [string, string, string];
  /** The long-press characters of a key, most frequent first. */
  accents: Readonly<Record<string, string>>;
}

const QWERTY_ROWS = ['qwertyuiop', 'asdfghjkl', 'zxcvbnm'] as const;

/** Every language offers these, because customers' names come from all of them. */
const COMMON_ACCENTS = {
  a: 'àáâäãåæ',
  c: 'çć',
  e: 'éèêë',
  i: 'íìîï',
  n: 'ñń',
  o: 'óòôöõøœ',
  s: 'ßš',
  u: 'úùûü',
  y: 'ÿý',
};

export const languageLayouts: Record<KeyboardLanguage, LanguageLayout> = {
  en: { name: 'English', letterRows: QWERTY_ROWS, accents: COMMON_ACCENTS },
  fr: {
    name: 'Français',
    letterRows: ['azertyuiop', 'qsdfghjklm', "wxcvbn'"],
    accents: {
      ...COMMON_ACCENTS,
      a: 'àâæáäãå',
      i: 'îïíì',
      o: 'ôœöóòõø',
      u: 'ùûüú',
    },
  },
  de: {
    name: 'Deutsch',
    letterRows: ['qwertzuiopü', 'asdfghjklöä', 'yxcvbnm'],
    accents: { ...COMMON_ACCENTS, a: 'äàáâãåæ', o: 'öóòôõøœ', u: 'üúùû' },
  },
  es: {
    name: 'Español',
    letterRows: ['qwertyuiop', 'asdfghjklñ', 'zxcvbnm'],
    accents: { ...COMMON_ACCENTS, a: 'áàâäãªæ', o: 'óòôöõºœ', u: 'úüùû' },
  },
  it: {
    name: 'Italiano',
    letterRows: QWERTY_ROWS,
    accents: {
      ...COMMON_ACCENTS,
      e: 'èéêë',
      i: 'ìíîï',
      o: 'òóôöõºœ',
      u: 'ùúûü',
    },
  },
  pt: {
    name: 'Português',
    letterRows: QWERTY_ROWS,
    accents: { ...COMMON_ACCENTS, a: 'ãáàâäªæ', e: 'éêèë', o: 'õóôòöºœ' },
  },
};
