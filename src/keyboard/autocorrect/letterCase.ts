export function hasCapital(text: string): boolean {
  return text !== text.toLowerCase();
}

/** Capitalizes `word`, or puts it in upper case, as `typedWord` is. Its own capitals stay. */
export function copyLetterCase(typedWord: string, word: string): string {
  if (typedWord.length > 1 && typedWord === typedWord.toUpperCase()) {
    return word.toUpperCase();
  }
  return hasCapital(typedWord.charAt(0))
    ? word.charAt(0).toUpperCase() + word.slice(1)
    : word;
}
