/** @jest-environment node */
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { dependencies } from '../../package.json';
import { themes } from '../../src/theme/themes';
import { fontFamilies } from '../../src/theme/typography';
import {
  findCaptures,
  MAIN_DIRECTORY,
  PROJECT_DIRECTORY,
  readKotlinClass,
  readProjectFile,
} from './androidSources';

const MANIFEST_PATH = 'src/main/AndroidManifest.xml';

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: tagName => tagName === 'uses-permission',
});
const readMainFile = filePath =>
  readProjectFile(path.join(MAIN_DIRECTORY, filePath));
const parseMainFile = filePath => parser.parse(readMainFile(filePath));

const mainFiles = readdirSync(MAIN_DIRECTORY, { recursive: true });
const xmlFiles = mainFiles.filter(filePath => filePath.endsWith('.xml'));
const { manifest } = parseMainFile('AndroidManifest.xml');
const { application } = manifest;

/** Returns `type/name` of each resource that has no configuration qualifier to match. */
function listDefaultResources() {
  return xmlFiles.flatMap(filePath => {
    const { dir, name } = path.parse(path.relative('res', filePath));
    if (dir !== 'values') {
      return `${dir.replace(/-anydpi$/, '')}/${name}`;
    }
    const values = readMainFile(filePath).matchAll(/<(\w+) name="(\w+)"/g);
    return [...values].map(([, type, valueName]) => `${type}/${valueName}`);
  });
}

function listReferencedResources() {
  return mainFiles
    .filter(filePath => /\.(kt|xml)$/.test(filePath))
    .flatMap(filePath =>
      findCaptures(
        readMainFile(filePath),
        /(?:[">]@|(?<!android\.)\bR\.)(\w+[./]\w+)/g,
      ),
    )
    .map(reference => reference.replace('.', '/'));
}

function listLibraryPermissions() {
  return Object.keys(dependencies)
    .map(name =>
      path.join(
        PROJECT_DIRECTORY,
        'node_modules',
        name,
        'android',
        MANIFEST_PATH,
      ),
    )
    .filter(existsSync)
    .map(filePath => parser.parse(readProjectFile(filePath)).manifest)
    .flatMap(libraryManifest => libraryManifest['uses-permission'] ?? []);
}

test.each(xmlFiles)('%s is well-formed', filePath => {
  expect(XMLValidator.validate(readMainFile(filePath))).toBe(true);
});

test.each(
  [application, ...application.activity, application.service].map(
    component => component.name,
  ),
)('the class %s exists in its package', name => {
  const nameParts = `com.replydeck${name}`.split('.');
  const className = nameParts.pop();
  const source = readKotlinClass(name);

  expect(source).toContain(`package ${nameParts.join('.')}\n`);
  expect(source).toContain(`\nclass ${className} :`);
});

test('every referenced resource exists', () => {
  const references = listReferencedResources();
  const resources = listDefaultResources();

  expect(references).toEqual(
    expect.arrayContaining(['xml/method', 'color/keyboard_background']),
  );
  // AppCompat's resources have the prefix abc_.
  expect(
    references.filter(
      name => !resources.includes(name) && !name.includes('/abc_'),
    ),
  ).toEqual([]);
});

test('the settings Activity of the input method is in the manifest', () => {
  const { settingsActivity } =
    parseMainFile('res/xml/method.xml')['input-method'];

  expect(
    application.activity.map(({ name }) => `com.replydeck${name}`),
  ).toContain(settingsActivity);
});

test('only the system can bind the input method service', () => {
  expect(application.service.permission).toBe(
    'android.permission.BIND_INPUT_METHOD',
  );
});

test("with the libraries' manifests merged, only the permissions in use remain", () => {
  const declarations = [
    ...manifest['uses-permission'],
    ...listLibraryPermissions(),
  ];
  const permissions = new Set(declarations.map(({ name }) => name));
  declarations
    .filter(({ node }) => node === 'remove')
    .forEach(({ name }) => permissions.delete(name));

  expect([...permissions].sort()).toEqual([
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.INTERNET',
    'android.permission.RECORD_AUDIO',
  ]);
});

test.each(['cloud-backup', 'device-transfer'])(
  '%s excludes every storage domain',
  transport => {
    const rules = parseMainFile('res/xml/data_extraction_rules.xml');
    const { exclude } = rules['data-extraction-rules'][transport];

    expect(exclude).toEqual(
      ['root', 'file', 'database', 'sharedpref', 'external'].map(domain => ({
        domain,
        path: '.',
      })),
    );
  },
);

test.each([
  ['values', 'light'],
  ['values-night', 'dark'],
])('the colors in %s are those of the %s theme', (directory, themeName) => {
  const { color } = parseMainFile(`res/${directory}/colors.xml`).resources;
  const { background, keyboardBackground, primary } = themes[themeName].colors;

  expect(color).toEqual(
    expect.arrayContaining([
      { name: 'background', '#text': background },
      { name: 'keyboard_background', '#text': keyboardBackground },
      { name: 'primary', '#text': primary },
    ]),
  );
});

test.each(Object.values(fontFamilies))('the font %s is an asset', family => {
  expect(mainFiles).toContain(`assets/fonts/${family}.ttf`);
});
