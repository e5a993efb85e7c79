/**
 * Builds the release bundle as Gradle does, and checks its size and contents.
 * It needs no Android SDK.
 */
import { execFileSync } from 'node:child_process';
import { mkdirSync, statSync } from 'node:fs';
import path from 'node:path';
import countBy from 'lodash/countBy';
import { buildGraph, loadConfig } from 'metro';

const BYTECODE_BUDGET_BYTES = 5_500_000;
const ENTRY_FILE = 'index.js';
const LAZY_APP_FILE = 'App.tsx';
const OUTPUT_DIRECTORY = 'build/android';

const DEV_PREFIXES = ['dev/', '__tests__/', 'benchmarks/', 'e2e/'];
const APP_ONLY_PREFIXES = [
  'src/screens/',
  'src/navigation/',
  'node_modules/@gorhom/bottom-sheet/',
  'node_modules/@react-navigation/',
  'node_modules/react-native-gesture-handler/',
  'node_modules/react-native-reanimated/',
  'node_modules/react-native-screens/',
];

interface Import {
  modulePath: string;
  isAsync: boolean;
}

/** The imports of each module, by its path relative to the project. */
type ImportGraph = Map<string, Import[]>;

function buildBytecode(): string {
  const bundlePath = path.join(OUTPUT_DIRECTORY, 'index.android.bundle');
  const bytecodePath = `${bundlePath}.hbc`;
  const hermescPath = path.join(
    'node_modules/hermes-compiler/hermesc',
    process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
    'hermesc',
  );
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  execFileSync(
    'node_modules/.bin/react-native',
    [
      'bundle',
      '--platform=android',
      '--dev=false',
      '--minify=false',
      // Cached worklets can hold development source maps: the cache key omits NODE_ENV.
      '--reset-cache',
      `--entry-file=${ENTRY_FILE}`,
      `--bundle-output=${bundlePath}`,
      `--assets-dest=${OUTPUT_DIRECTORY}`,
    ],
    { stdio: ['ignore', 'ignore', 'inherit'] },
  );
  execFileSync(
    hermescPath,
    [
      '-w',
      '-O',
      '-emit-binary',
      '-output-source-map',
      `-out=${bytecodePath}`,
      bundlePath,
    ],
    { stdio: 'inherit' },
  );
  return bytecodePath;
}

async function buildImportGraph(): Promise<ImportGraph> {
  const config = await loadConfig();
  const graph = await buildGraph(
    { ...config, reporter: { update() {} } },
    { entries: [path.resolve(ENTRY_FILE)], platform: 'android', dev: false },
  );
  return new Map(
    [...graph.dependencies.values()].map(module => [
      path.relative('.', module.path),
      [...module.dependencies.values()].flatMap(dependency =>
        // An optional dependency that is not installed has no path.
        'absolutePath' in dependency
          ? {
              modulePath: path.relative('.', dependency.absolutePath),
              isAsync: dependency.data.data.asyncType !== null,
            }
          : [],
      ),
    ]),
  );
}

/** Maps each module that the entry file reaches without the app to its first importer. */
function findKeyboardModules(
  graph: ImportGraph,
  { includeAsync }: { includeAsync: boolean },
): Map<string, string> {
  const importers = new Map([[ENTRY_FILE, 'AppRegistry']]);
  for (const importer of importers.keys()) {
    for (const { modulePath, isAsync } of graph.get(importer) ?? []) {
      const isLazyApp = importer === ENTRY_FILE && modulePath === LAZY_APP_FILE;
      const isFollowed = !isLazyApp && (includeAsync || !isAsync);
      if (isFollowed && !importers.has(modulePath)) {
        importers.set(modulePath, importer);
      }
    }
  }
  return importers;
}

function hasPrefix(modulePath: string, prefixes: string[]): boolean {
  return prefixes.some(prefix => modulePath.startsWith(prefix));
}

function findImportErrors(graph: ImportGraph): string[] {
  const devErrors = [...graph.keys()]
    .filter(modulePath => hasPrefix(modulePath, DEV_PREFIXES))
    .map(modulePath => `The release bundle contains ${modulePath}.`);
  const keyboardErrors = [...findKeyboardModules(graph, { includeAsync: true })]
    .filter(
      ([modulePath, importer]) =>
        hasPrefix(modulePath, APP_ONLY_PREFIXES) &&
        !hasPrefix(importer, APP_ONLY_PREFIXES),
    )
    .map(
      ([modulePath, importer]) =>
        `The keyboard reaches ${modulePath} through ${importer}.`,
    );
  return [...devErrors, ...keyboardErrors];
}

/** Returns a library's package name, or the first two path segments of a project file. */
function getGroupName(modulePath: string): string {
  return (
    /.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(modulePath)?.[1] ??
    modulePath.split('/', 2).join('/')
  );
}

function printStartupModules(graph: ImportGraph): void {
  const modules = findKeyboardModules(graph, { includeAsync: false });
  console.log(
    `The keyboard can evaluate ${modules.size} of ${graph.size} modules at start:`,
  );
  Object.entries(countBy([...modules.keys()], getGroupName))
    .sort(([, firstCount], [, secondCount]) => secondCount - firstCount)
    .forEach(([name, count]) =>
      console.log(`${String(count).padStart(6)}  ${name}`),
    );
}

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

async function main(): Promise<void> {
  const bytecodeSize = statSync(buildBytecode()).size;
  const graph = await buildImportGraph();
  printStartupModules(graph);
  console.log(
    `Bytecode: ${formatMegabytes(bytecodeSize)} (budget ${formatMegabytes(BYTECODE_BUDGET_BYTES)})`,
  );

  const errors = findImportErrors(graph);
  if (bytecodeSize > BYTECODE_BUDGET_BYTES) {
    errors.push('The bytecode exceeds BYTECODE_BUDGET_BYTES.');
  }
  errors.forEach(error => console.error(error));
  process.exitCode = errors.length === 0 ? 0 : 1;
}

void main();
