import SystemClipboard from '@react-native-clipboard/clipboard';
import type { Clipboard } from '../types';

export function createClipboard(): Clipboard {
  return {
    async readText() {
      const text = await SystemClipboard.getString();
      // The library reports a clip without text, such as an image, as "null".
      return text === '' || text === 'null' ? null : text;
    },
  };
}
