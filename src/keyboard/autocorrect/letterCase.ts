export type LetterCase = 'lower' | 'capitalized' | 'upper' | 'mixed';

export function getLetterCase(word: string): LetterCase {
  const rest = word.slice(1);
  if (word === word.toLowerCase()) {
    return 'lower';
  }
  if (rest === rest.toLowerCase()) {
    return 'capitalized';
  }
  return word === word.toUpperCase() ? 'upper' : 'mixed';
}

/** Gives `word` the capitals of `typedWord`, and keeps its own. */
export function copyLetterCase(typedWord: string, word: string): string {
  if (getLetterCase(typedWord) === 'upper') {
    return word.toUpperCase();
  }
  return word
    .split('')
    .map((letter, index) =>
      typedWord.charAt(index) === typedWord.charAt(index).toLowerCase()
        ? letter
        : letter.toUpperCase(),
    )
    .join('');
}
