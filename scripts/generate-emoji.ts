/** Writes the part of emojibase-data that the emoji picker needs. */
import { writeFileSync } from 'node:fs';
import emojis from 'emojibase-data/en/data.json';
import messages from 'emojibase-data/en/messages.json';

const OUTPUT_PATH = 'src/assets/emoji.generated.json';
/** The newest version in emojiCatalog.ts. */
const MAX_EMOJI_VERSION = 15.1;
/** One slip of a finger would send it to a customer. */
const EXCLUDED_LABEL = 'middle finger';

function formatGroup({ key, order }: { key: string; order: number }): string {
  const rows = emojis
    .filter(
      ({ group, version }) => group === order && version <= MAX_EMOJI_VERSION,
    )
    .filter(({ label }) => label !== EXCLUDED_LABEL)
    .sort((first, second) => (first.order ?? 0) - (second.order ?? 0))
    .map(({ emoji, label, tags = [], version }) => {
      const labelWords = label.toLowerCase().split(' ');
      const keywords = tags.filter(tag => !labelWords.includes(tag)).join(' ');
      // emojibase also appends U+FE0F to emoji that need none.
      const text = emoji.replace(/^(\p{Emoji_Presentation})\uFE0F$/u, '$1');
      return JSON.stringify([text, label, keywords, version]);
    });
  return `"${key}": [\n${rows.join(',\n')}\n]`;
}

const groups = messages.groups.filter(({ key }) => key !== 'component');
writeFileSync(OUTPUT_PATH, `{\n${groups.map(formatGroup).join(',\n')}\n}\n`);
