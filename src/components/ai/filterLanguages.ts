import type { LanguageOption } from '../../constants/languages';
import { normalizeSearchText } from '../../domain/search';

export function filterLanguages(
  options: readonly LanguageOption[],
  query: string,
): LanguageOption[] {
  const normalizedQuery = normalizeSearchText(query.trim());
  return options.filter(({ label, nativeLabel }) =>
    normalizeSearchText(`${label} ${nativeLabel}`).includes(normalizedQuery),
  );
}
