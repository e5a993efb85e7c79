interface Placeholder {
  /** The name as written, without the spaces around it. */
  name: string;
  /** Equal for names that differ only in case or Unicode composition. */
  key: string;
  /** Null when a value is required. `{{name|}}` has an empty default. */
  defaultValue: string | null;
}

/** `text` is the segment's source, so the segments of a body join to that body. */
export type Segment =
  | { type: 'text'; text: string }
  | ({ type: 'placeholder'; text: string } & Placeholder);

/** Values by `Placeholder.key`. */
export type PlaceholderValues = ReadonlyMap<string, string>;

/** The placeholders that fill themselves. */
export const AUTOMATIC_PLACEHOLDER_NAMES = [
  'me.name',
  'me.email',
  'company.name',
  'today',
] as const;

type AutomaticName = (typeof AUTOMATIC_PLACEHOLDER_NAMES)[number];

interface Sender {
  displayName: string;
  email: string;
  companyName: string;
}

// The server parses the same syntax. \p{M} admits the vowel signs of Indic scripts and Thai.
const PLACEHOLDER_PATTERN =
  /\{\{ *(\p{L}[\p{L}\p{M}\p{N} _.-]{0,39}?) *(?:\|([^{}\r\n]*))?\}\}/gu;

export function formatPlaceholder(name: string): string {
  return `{{${name}}}`;
}

export function parseSegments(body: string): Segment[] {
  const segments: Segment[] = [];
  let textStart = 0;
  for (const match of body.matchAll(PLACEHOLDER_PATTERN)) {
    const [text, name = '', defaultValue] = match;
    segments.push(
      { type: 'text', text: body.slice(textStart, match.index) },
      {
        type: 'placeholder',
        text,
        name,
        key: name.normalize('NFC').toLowerCase(),
        defaultValue: defaultValue?.trim() ?? null,
      },
    );
    textStart = match.index + text.length;
  }
  segments.push({ type: 'text', text: body.slice(textStart) });
  return segments.filter(segment => segment.text !== '');
}

/** Omits empty values, so that the user is asked for those. */
export function getAutomaticValues(
  sender: Sender | null,
  now: Date,
): PlaceholderValues {
  const values: Record<AutomaticName, string> = {
    'me.name': sender?.displayName ?? '',
    'me.email': sender?.email ?? '',
    'company.name': sender?.companyName ?? '',
    today: now.toLocaleDateString(undefined, {
      year: 'numeric',
      month: 'long',
      day: 'numeric',
    }),
  };
  return new Map(Object.entries(values).filter(([, value]) => value !== ''));
}

/**
 * Returns the placeholders of `body` that `knownValues` does not cover, in order.
 * A repeated name appears once, with the first default that any occurrence has.
 */
export function listPlaceholders(
  body: string,
  knownValues: PlaceholderValues = new Map(),
): Placeholder[] {
  const placeholders = new Map<string, Placeholder>();
  for (const segment of parseSegments(body)) {
    if (segment.type === 'placeholder' && !knownValues.has(segment.key)) {
      const first = placeholders.get(segment.key) ?? segment;
      placeholders.set(segment.key, {
        name: first.name,
        key: first.key,
        defaultValue: first.defaultValue ?? segment.defaultValue,
      });
    }
  }
  return [...placeholders.values()];
}

/** Returns null when `placeholder` has neither a value nor a default. */
export function resolvePlaceholder(
  placeholder: Placeholder,
  values: PlaceholderValues,
): string | null {
  return values.get(placeholder.key)?.trim() || placeholder.defaultValue;
}

/** Parses `body`; an occurrence without a default inherits that of its name. */
export function parseSegmentsWithDefaults(body: string): Segment[] {
  const defaults = new Map(
    listPlaceholders(body).map(({ key, defaultValue }) => [key, defaultValue]),
  );
  return parseSegments(body).map(segment =>
    segment.type === 'placeholder' && segment.defaultValue === null
      ? { ...segment, defaultValue: defaults.get(segment.key) ?? null }
      : segment,
  );
}

/** Returns null while a required value is missing, so braces are never inserted. */
export function fillPlaceholders(
  body: string,
  values: PlaceholderValues,
): string | null {
  const parts = parseSegmentsWithDefaults(body).map(segment =>
    segment.type === 'text'
      ? segment.text
      : resolvePlaceholder(segment, values),
  );
  return parts.includes(null) ? null : parts.join('');
}
