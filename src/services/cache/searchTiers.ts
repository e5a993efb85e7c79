import type { Template } from '../../domain/records';
import type { SqlValue } from '../../platform/types';
import type { Cache } from './Cache';
import { splitTokens } from './indexText';
import type { Page } from './sql';
import { selectTemplates } from './templateQueries';

/**
 * A query for equally relevant matches, from `FROM` to before `LIMIT`. Each one
 * follows an index, so it stops at its limit and never sorts all matches.
 */
export interface Tier {
  clauses: string;
  parameters: SqlValue[];
}

export type IndexedColumn = 'search_title' | 'search_shortcut';
export type SearchField = 'title' | 'anywhere';

const MAX_CODE_POINT = '\u{10ffff}';

/** The index only narrows a search, so a few tokens are enough. */
const MAX_INDEX_TOKEN_COUNT = 6;

/** A shorter prefix reads much of the index and narrows little. */
const MIN_SELECTIVE_TOKEN_LENGTH = 3;

/** Returns a MATCH query for texts with words that start with the longest tokens of `terms`. */
export function toPrefixQuery(terms: string[]): string {
  const tokens = [...new Set(terms.flatMap(splitTokens))];
  const longTokens = tokens.filter(
    token => token.length >= MIN_SELECTIVE_TOKEN_LENGTH,
  );
  return (longTokens.length > 0 ? longTokens : tokens)
    .sort((first, second) => second.length - first.length)
    .slice(0, MAX_INDEX_TOKEN_COUNT)
    .map(token => `${token}*`)
    .join(' ');
}

export function selectByValue(
  column: IndexedColumn,
  value: string,
  condition: string,
): Tier {
  return {
    clauses: `FROM template WHERE ${condition} AND ${column} = ?`,
    parameters: [value],
  };
}

/** Selects alphabetically, so an exact match comes first. `condition` names one scope. */
export function selectByPrefix(
  column: IndexedColumn,
  prefix: string,
  condition: string,
): Tier {
  return {
    clauses: `FROM template WHERE ${condition} AND ${column} >= ? AND ${column} < ?
      ORDER BY ${column}`,
    parameters: [prefix, prefix + MAX_CODE_POINT],
  };
}

/**
 * Selects the templates that contain all `terms` literally, last changed first.
 * `indexQuery` picks the candidates; when it is empty, every template is one.
 */
export function selectByTerms(
  field: SearchField,
  terms: string[],
  indexQuery: string,
  condition: string,
): Tier {
  const isTitle = field === 'title';
  const containsTerm = isTitle
    ? 'instr(template.search_title, ?)'
    : "instr(template.search_title || ' ' || template.search_body, ?)";
  const conditions = [condition, ...terms.map(() => containsTerm)].join(
    ' AND ',
  );
  if (indexQuery === '') {
    return {
      clauses: `FROM template NOT INDEXED WHERE ${conditions} ORDER BY template.docid DESC`,
      parameters: terms,
    };
  }
  return {
    clauses: `FROM template_search CROSS JOIN template ON template.docid = template_search.docid
      WHERE template_search.${isTitle ? 'search_title' : 'template_search'} MATCH ?
        AND ${conditions}
      ORDER BY template_search.docid DESC`,
    parameters: [indexQuery, ...terms],
  };
}

/** Runs `tiers` in order until `page` is full. A function builds its tier only if it is reached. */
export async function collectMatches(
  cache: Cache,
  { offset, limit }: Page,
  tiers: (Tier | (() => Promise<Tier | null>))[],
): Promise<Template[]> {
  const matchCount = offset + limit;
  const docids = new Set<number>();
  for (const source of tiers) {
    if (docids.size >= matchCount) {
      break;
    }
    const tier = typeof source === 'function' ? await source() : source;
    if (tier) {
      const rows = await cache.query<{ docid: number }>(
        `SELECT template.docid AS docid ${tier.clauses} LIMIT ?`,
        [...tier.parameters, matchCount],
      );
      rows.forEach(({ docid }) => docids.add(docid));
    }
  }
  // The integers are inlined because a reload can exceed the parameter limit.
  // The position of a docid in the list restores the ranking.
  const docidList = [...docids].slice(offset, matchCount).join(',');
  return selectTemplates(
    cache,
    `FROM template WHERE docid IN (${docidList})
      ORDER BY instr(?, ',' || docid || ',')`,
    [`,${docidList},`],
  );
}
