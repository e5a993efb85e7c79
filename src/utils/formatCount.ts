/** For English nouns whose plural adds an "s": `formatCount(2, 'change')` is "2 changes". */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}
