import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

/** Writes `content` to `path`. With `--check`, fails the script if the file differs instead. */
export function writeGeneratedFile(path: string, content: string): void {
  const { values } = parseArgs({ options: { check: { type: 'boolean' } } });
  if (!values.check) {
    writeFileSync(path, content);
  } else if (!existsSync(path) || readFileSync(path, 'utf8') !== content) {
    console.error(`${path} is stale. Run the same script without --check.`);
    process.exitCode = 1;
  }
}
