import { readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

const LANGUAGES_DIRECTORY = 'scripts/dictionary/languages';

/** The content of `sources.json`. A file or module is named as in an import. */
interface SourceDefinition {
  /** Lines of `word count`. */
  wordCountFile: string;
  /** A word with a lower count is kept only if a spelling list has it. */
  minCount: number;
  /** JSON arrays of words, and the count for a word that `wordCountFile` lacks. */
  spellingLists: { files: string[]; count: number }[];
  /** A module of the `cuss` package. */
  profanityModule: string;
  suffixes: string[];
  titles: string[];
}

export interface DictionarySources extends SourceDefinition {
  /** Occurrences per million words, which override the corpus. */
  frequencies: Map<string, number>;
  excludedWords: string[];
  offensiveWords: string[];
  /** Everyday words that `profanityModule` lists. */
  inoffensiveWords: string[];
}

interface Language {
  code: string;
  /** They tell the dictionaries of other languages that a text is in this one. */
  commonWords: string[];
  /** Null for a language that has no dictionary. */
  sources: DictionarySources | null;
}

export const requireModule = createRequire(`${process.cwd()}/`);

/** Returns the whitespace-separated fields of each line that is not blank or a `#` comment. */
export function readRows(path: string): string[][] {
  return readFileSync(path, 'utf8')
    .split('\n')
    .map(line => line.trim())
    .filter(line => line !== '' && !line.startsWith('#'))
    .map(line => line.split(/\s+/));
}

function readLanguage(code: string): Language {
  const directory = `${LANGUAGES_DIRECTORY}/${code}`;
  const fileNames = readdirSync(directory);
  const readOptionalRows = (name: string): string[][] =>
    fileNames.includes(name) ? readRows(`${directory}/${name}`) : [];

  const commonWords = readOptionalRows('common-words.txt').flat();
  if (!fileNames.includes('sources.json')) {
    return { code, commonWords, sources: null };
  }
  const definition: SourceDefinition = JSON.parse(
    readFileSync(`${directory}/sources.json`, 'utf8'),
  );
  const frequencies = readOptionalRows('frequencies.txt').flatMap(
    ([perMillion, ...words]) =>
      words.map(word => [word, Number(perMillion)] as const),
  );
  return {
    code,
    commonWords,
    sources: {
      ...definition,
      frequencies: new Map(frequencies),
      excludedWords: readOptionalRows('excluded-words.txt').flat(),
      offensiveWords: readOptionalRows('offensive-words.txt').flat(),
      inoffensiveWords: readOptionalRows('inoffensive-words.txt').flat(),
    },
  };
}

export function readLanguages(): Language[] {
  return readdirSync(LANGUAGES_DIRECTORY).sort().map(readLanguage);
}
