import minBy from 'lodash/minBy';
import { buildSearchResult } from '../../domain/buildSearchResult';
import type { Scope, Template } from '../../domain/records';
import { parseSearchTerms, type SearchResult } from '../../domain/search';
import type { Cache } from './Cache';
import { loadCategoryPaths } from './categoryQueries';
import { splitTokens, toIndexText } from './indexText';
import {
  collectMatches,
  selectByPrefix,
  selectByTerms,
  selectByValue,
  toPrefixQuery,
  type IndexedColumn,
  type SearchField,
  type Tier,
} from './searchTiers';
import type { Page } from './sql';
import { IS_FAVORITE } from './templateQueries';
import type { Vocabulary } from './Vocabulary';

export type SearchFilter = Scope | 'favorites' | 'all';

const SHORTCUT_MATCH_COUNT = 8;

/** A token inside this many words matches so often that a scan fills a page sooner. */
const MAX_INFIX_WORD_COUNT = 64;

const IS_PERSONAL = "scope = 'personal'";
const IS_COMPANY = "scope = 'company'";

/** One SQL condition for each scope of a filter, because the indexes start with the scope. */
const FILTER_CONDITIONS: Record<SearchFilter, string[]> = {
  personal: [IS_PERSONAL],
  company: [IS_COMPANY],
  all: [IS_PERSONAL, IS_COMPANY],
  favorites: [IS_PERSONAL, IS_COMPANY].map(
    isInScope => `${isInScope} AND ${IS_FAVORITE}`,
  ),
};

/**
 * FTS4 finds only the starts of words, so the vocabulary supplies the words that
 * have a token inside: `refund` for `fund`, or an Arabic noun with its article.
 * Returns null when no word has, and '' when the index would not narrow the search.
 */
async function buildInfixQuery(
  vocabulary: Vocabulary,
  terms: string[],
): Promise<string | null> {
  const words = await vocabulary.loadWords();
  const expansions = terms.flatMap(splitTokens).map(token => ({
    token,
    infixWords: words.findInfixWords(token, MAX_INFIX_WORD_COUNT),
  }));
  if (expansions.every(({ infixWords }) => infixWords.length === 0)) {
    return null;
  }
  const rarest = minBy(expansions, ({ infixWords }) => infixWords.length);
  return rarest && rarest.infixWords.length < MAX_INFIX_WORD_COUNT
    ? [`${rarest.token}*`, ...rarest.infixWords].join(' OR ')
    : '';
}

/**
 * Finds the templates that contain every word of `query`, in any order. The best
 * come first: titles that start with the query, other title matches, then body
 * matches; in both, matches at the start of a word precede those inside one.
 */
export async function searchTemplates(
  cache: Cache,
  vocabulary: Vocabulary,
  query: string,
  filter: SearchFilter,
  page: Page,
): Promise<SearchResult[]> {
  const terms = parseSearchTerms(query);
  if (terms.length === 0) {
    return [];
  }
  const scopeConditions = FILTER_CONDITIONS[filter];
  const condition = `(${scopeConditions.join(' OR ')})`;
  const indexTerms = terms.map(toIndexText);
  const prefixQuery = toPrefixQuery(indexTerms);
  const selectByInfix = async (field: SearchField): Promise<Tier | null> => {
    const infixQuery = await buildInfixQuery(vocabulary, indexTerms);
    return infixQuery === null
      ? null
      : selectByTerms(field, indexTerms, infixQuery, condition);
  };
  const templates = await collectMatches(cache, page, [
    ...scopeConditions.map(scopeCondition =>
      selectByPrefix('search_title', indexTerms.join(' '), scopeCondition),
    ),
    selectByTerms('title', indexTerms, prefixQuery, condition),
    () => selectByInfix('title'),
    selectByTerms('anywhere', indexTerms, prefixQuery, condition),
    () => selectByInfix('anywhere'),
  ]);
  const paths = await loadCategoryPaths(cache, [
    ...new Set(templates.map(({ categoryId }) => categoryId ?? '')),
  ]);
  return templates.map(template =>
    buildSearchResult(
      template,
      terms,
      paths.get(template.categoryId ?? '')?.map(({ name }) => name) ?? [],
    ),
  );
}

/** Matches `trigger` by shortcut, then by title; exact first, and personal before company. */
export function matchShortcuts(
  cache: Cache,
  trigger: string,
): Promise<Template[]> {
  const text = toIndexText(trigger);
  const prefixQuery = toPrefixQuery([text]);
  const scopeConditions = FILTER_CONDITIONS.all;
  const selectByStart = (column: IndexedColumn): Tier[] => [
    ...scopeConditions.map(condition => selectByValue(column, text, condition)),
    ...scopeConditions.map(condition =>
      selectByPrefix(column, text, condition),
    ),
  ];
  const titleTiers = [
    ...selectByStart('search_title'),
    ...scopeConditions.map(condition =>
      selectByTerms('title', [text], prefixQuery, condition),
    ),
  ];
  return collectMatches(cache, { offset: 0, limit: SHORTCUT_MATCH_COUNT }, [
    ...selectByStart('search_shortcut'),
    ...(prefixQuery === '' ? [] : titleTiers),
  ]);
}
