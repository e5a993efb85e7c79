import { PREVIEW_LENGTH } from '../../constants/limits';
import { parseSegments } from '../../domain/placeholders';
import { countCodePoints, truncateCodePoints } from '../../utils/text';

/**
 * Returns the first `PREVIEW_LENGTH` code points of `body` on one line. A
 * placeholder that spans the limit is kept whole, so that it still parses.
 */
export function createPreview(body: string): string {
  const line = body.replace(/\s+/g, ' ').trim();
  let preview = '';
  for (const { type, text } of parseSegments(line)) {
    const remainingLength = PREVIEW_LENGTH - countCodePoints(preview);
    if (remainingLength <= 0) {
      break;
    }
    preview +=
      type === 'text' ? truncateCodePoints(text, remainingLength) : text;
  }
  return preview === line ? line : `${preview.replace(/[ .,]+$/, '')}…`;
}
