/** Node 0 stands for no node. */
export const ROOT_NODE = 1;

/**
 * A trie in parallel typed arrays, indexed by node. An object per node would
 * take several times the heap.
 */
export class WordTrie {
  readonly charCodes: Uint16Array;
  readonly firstChildren: Uint32Array;
  /** Siblings are in ascending order of `subtreeCosts`, so a search can stop early. */
  readonly nextSiblings: Uint32Array;
  /** The cost of the word that ends at a node, or Infinity. */
  readonly wordCosts: Float32Array;
  /** The lowest cost of the words at or below a node. */
  readonly subtreeCosts: Float32Array;
  private readonly parents: Uint32Array;
  private lastNode = ROOT_NODE;

  /** `prefixCount` is the number of distinct non-empty prefixes of the words. */
  constructor(prefixCount: number) {
    const length = ROOT_NODE + 1 + prefixCount;
    this.charCodes = new Uint16Array(length);
    this.firstChildren = new Uint32Array(length);
    this.nextSiblings = new Uint32Array(length);
    this.wordCosts = new Float32Array(length).fill(Infinity);
    this.subtreeCosts = new Float32Array(length);
    this.parents = new Uint32Array(length);
  }

  /** Words must be added in ascending order of `cost`. */
  addWord(word: string, cost: number): void {
    let node = ROOT_NODE;
    for (let index = 0; index < word.length; index++) {
      const charCode = word.charCodeAt(index);
      node =
        this.findChild(node, charCode) ||
        this.appendChild(node, charCode, cost);
    }
    this.wordCosts[node] = cost;
  }

  /** Returns Infinity for a word that is not in the trie. */
  getWordCost(word: string): number {
    return this.wordCosts[this.findNode(word)]!;
  }

  findNode(prefix: string): number {
    let node = ROOT_NODE;
    for (let index = 0; index < prefix.length; index++) {
      node = this.findChild(node, prefix.charCodeAt(index));
    }
    return node;
  }

  getWord(lastNode: number): string {
    let word = '';
    for (let node = lastNode; node !== ROOT_NODE; node = this.parents[node]!) {
      word = String.fromCharCode(this.charCodes[node]!) + word;
    }
    return word;
  }

  findChild(node: number, charCode: number): number {
    let child = this.firstChildren[node]!;
    while (child && this.charCodes[child] !== charCode) {
      child = this.nextSiblings[child]!;
    }
    return child;
  }

  private appendChild(node: number, charCode: number, cost: number): number {
    const child = ++this.lastNode;
    this.charCodes[child] = charCode;
    this.subtreeCosts[child] = cost;
    this.parents[child] = node;

    let sibling = this.firstChildren[node]!;
    if (!sibling) {
      this.firstChildren[node] = child;
      return child;
    }
    while (this.nextSiblings[sibling]) {
      sibling = this.nextSiblings[sibling]!;
    }
    this.nextSiblings[sibling] = child;
    return child;
  }
}
