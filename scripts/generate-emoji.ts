/** Writes the part of emojibase-data that the emoji picker needs. */
import emojis from 'emojibase-data/en/data.json';
import messages from 'emojibase-data/en/messages.json';
import { writeGeneratedFile } from './writeGeneratedFile';

const OUTPUT_PATH = 'src/assets/emoji.generated.json';
/** The newest version in emojiCatalog.ts. */
const MAX_EMOJI_VERSION = 15.1;
const LIGHT_SKIN_TONE = 1;
/** An accidental tap would send it to a customer. */
const EXCLUDED_LABEL = 'middle finger';

function formatGroup({ key, order }: { key: string; order: number }): string {
  const rows = emojis
    .filter(
      ({ group, version }) => group === order && version <= MAX_EMOJI_VERSION,
    )
    .filter(({ label }) => label !== EXCLUDED_LABEL)
    .sort((first, second) => (first.order ?? 0) - (second.order ?? 0))
    .map(({ emoji, label, tags = [], version, skins }) => {
      const labelWords = label.toLowerCase().split(' ');
      const keywords = tags.filter(tag => !labelWords.includes(tag)).join(' ');
      // emojibase also appends U+FE0F to emoji that need none.
      const text = emoji.replace(/^(\p{Emoji_Presentation})\uFE0F$/u, '$1');
      // The picker derives the other skin tones from the lightest.
      const skin = skins?.find(({ tone }) => tone === LIGHT_SKIN_TONE);
      const skinColumns = skin ? [skin.emoji, skin.version] : [];
      return JSON.stringify([text, label, keywords, version, ...skinColumns]);
    });
  return `"${key}": [\n${rows.join(',\n')}\n]`;
}

const groups = messages.groups.filter(({ key }) => key !== 'component');
writeGeneratedFile(
  OUTPUT_PATH,
  `{\n${groups.map(formatGroup).join(',\n')}\n}\n`,
);
