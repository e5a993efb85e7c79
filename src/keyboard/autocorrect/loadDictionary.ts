import { DICTIONARY_IMPORTS } from '../../assets/dictionaries/imports.generated';
import { Dictionary } from './Dictionary';

/** Resolves to null for a language that has no dictionary. */
export async function loadDictionary(
  language: string,
): Promise<Dictionary | null> {
  const importDictionary = DICTIONARY_IMPORTS.get(language);
  return importDictionary
    ? Dictionary.build((await importDictionary()).default)
    : null;
}
