/** Writes an HTML page that shows every screenshot, one row per screen. */
import { readdirSync, writeFileSync } from 'node:fs';
import escape from 'lodash/escape';
import groupBy from 'lodash/groupBy';

const DIRECTORY = 'build/screenshots';

const fileNamesByScreen = groupBy(
  readdirSync(DIRECTORY).filter(fileName => fileName.endsWith('.png')),
  fileName => fileName.split('.')[0],
);

const sections = Object.entries(fileNamesByScreen).map(
  ([screenName, fileNames]) => `
    <h2>${escape(screenName)}</h2>
    <div>${fileNames
      .map(escape)
      .map(name => `<img srcset="${name} 2x" alt="${name}" title="${name}">`)
      .join('')}</div>`,
);

writeFileSync(
  `${DIRECTORY}/index.html`,
  `<!doctype html>
<meta charset="utf-8">
<title>Replydeck screenshots</title>
<style>
  body { margin: 24px; background: #8b8e96; font-family: sans-serif }
  div { display: flex; align-items: start; gap: 16px }
  img { border-radius: 12px }
</style>${sections.join('')}`,
);
console.log(`Contact sheet: ${DIRECTORY}/index.html`);
