import { readFileSync } from 'node:fs';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.join(__dirname, '../..');
export const MAIN_DIRECTORY = path.join(
  PROJECT_DIRECTORY,
  'android/app/src/main',
);

export function readProjectFile(filePath) {
  return readFileSync(path.resolve(PROJECT_DIRECTORY, filePath), 'utf8');
}

/** `className` is relative to the package com.replydeck, as in the manifest. */
export function readKotlinClass(className) {
  const filePath = `com.replydeck${className}`.replaceAll('.', '/');
  return readProjectFile(path.join(MAIN_DIRECTORY, 'java', `${filePath}.kt`));
}

/** Returns the first capture group of each match. */
export function findCaptures(text, pattern) {
  return [...text.matchAll(pattern)].map(match => match[1]);
}
