import { splitTokens, toIndexText } from './indexText';

/** Tokens of the full-text index. Each chunk holds some, separated by spaces. */
export class WordList {
  /** One string, with a space on both sides of each word, is scanned natively. */
  private readonly text: string;

  constructor(chunks: string[]) {
    this.text = ` ${chunks.join(' ')} `;
  }

  /** Ignores case and accents. */
  has(word: string): boolean {
    const tokens = splitTokens(toIndexText(word));
    return (
      tokens.length > 0 &&
      tokens.every(token => this.text.includes(` ${token} `))
    );
  }

  /** Returns up to `limit` words that contain `token` but do not start with it. */
  findInfixWords(token: string, limit: number): string[] {
    const words: string[] = [];
    let index = this.text.indexOf(token);
    while (index !== -1 && words.length < limit) {
      const start = this.text.lastIndexOf(' ', index) + 1;
      const end = this.text.indexOf(' ', index);
      if (start < index) {
        words.push(this.text.slice(start, end));
      }
      index = this.text.indexOf(token, end);
    }
    return words;
  }
}
