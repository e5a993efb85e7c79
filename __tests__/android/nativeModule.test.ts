/** @jest-environment node */
import path from 'node:path';
import { generate } from '@react-native/codegen/lib/generators/modules/GenerateModuleJavaSpec';
import { TypeScriptParser } from '@react-native/codegen/lib/parsers/typescript/parser';
import { codegenConfig } from '../../package.json';
import { TEXT_EVENT_LENGTH } from '../../src/platform/inputMethod';
import {
  findCaptures,
  PROJECT_DIRECTORY,
  readKotlinClass,
  readProjectFile,
} from './androidSources';

const KOTLIN_TYPES = {
  double: 'Double',
  void: 'Unit',
  String: 'String',
  Promise: 'Promise',
};

function generateJavaSpec() {
  const { name, jsSrcsDir, android } = codegenConfig;
  const schema = new TypeScriptParser().parseFile(
    path.join(PROJECT_DIRECTORY, jsSrcsDir, 'NativeReplydeckHost.ts'),
  );
  const [javaSpec] = generate(name, schema, android.javaPackageName).values();
  return javaSpec;
}

/** Returns each abstract method as Kotlin declares it. */
function listAbstractMethods(javaSource) {
  const methods = javaSource.matchAll(/public abstract (\w+) (\w+)\((.*)\);/g);
  return [...methods].map(([, returnType, name, parameterList]) => {
    const parameters = [...parameterList.matchAll(/(\w+) (\w+)/g)].map(
      ([, type, parameterName]) => `${parameterName}: ${KOTLIN_TYPES[type]}`,
    );
    return `${name}(${parameters.join(', ')}): ${KOTLIN_TYPES[returnType]}`;
  });
}

function listOverrides(kotlinSource) {
  const methods = kotlinSource.matchAll(
    /override fun (\w+)\(([^)]*)\)(?:: (\w+))?/g,
  );
  return [...methods].map(([, name, parameterList, returnType = 'Unit']) => {
    const parameters = parameterList.match(/\w+: \w+\??/g) ?? [];
    return `${name}(${parameters.join(', ')}): ${returnType}`;
  });
}

const javaSpec = generateJavaSpec();
const kotlinModule = readKotlinClass('.ReplydeckHostModule');

test('the Kotlin module extends the generated class', () => {
  const [packageName] = findCaptures(javaSpec, /^package (.+);/gm);
  const [className] = findCaptures(javaSpec, /abstract class (\w+)/g);

  expect(kotlinModule).toContain(`import ${packageName}.${className}\n`);
  expect(kotlinModule).toContain(`: ${className}(reactContext)`);
});

test('the Kotlin module overrides exactly the generated methods', () => {
  const expected = listAbstractMethods(javaSpec);

  expect(expected).toContain('getApiBaseUrl(): String');
  expect(listOverrides(kotlinModule).sort()).toEqual(expected.sort());
});

test.each([
  ['.keyboard.KeyboardService', 'createInputMethod.ts'],
  ['.MainActivity', 'statusObservables.ts'],
])('the event of %s is the one that %s listens to', (className, fileName) => {
  const [eventName] = findCaptures(
    readKotlinClass(className),
    /emitEvent\("(\w+)"/g,
  );

  expect(readProjectFile(`src/platform/android/${fileName}`)).toContain(
    `'${eventName}'`,
  );
});

test('index.js registers the roots that Kotlin starts', () => {
  const expected = [
    ...findCaptures(
      readKotlinClass('.MainActivity'),
      /getMainComponentName.+"(\w+)"/g,
    ),
    ...findCaptures(
      readKotlinClass('.keyboard.KeyboardService'),
      /createSurface.+"(\w+)"/g,
    ),
  ];
  const rootNames = findCaptures(
    readProjectFile('index.js'),
    /registerComponent\('(\w+)'/g,
  );

  expect(expected).toHaveLength(2);
  expect(rootNames.sort()).toEqual(expected.sort());
});

test('Kotlin sends the fields of EditorState', () => {
  const [interfaceBody] = findCaptures(
    readProjectFile('src/platform/inputMethod.ts'),
    /interface EditorState {([^}]+)}/g,
  );

  expect(
    findCaptures(readKotlinClass('.keyboard.EditorState'), /"(\w+)" to/g),
  ).toEqual(findCaptures(interfaceBody, /^ {2}(\w+):/gm));
});

test('Kotlin reads TEXT_EVENT_LENGTH units for a textChanged event', () => {
  expect(readKotlinClass('.keyboard.InputSession')).toContain(
    `TEXT_EVENT_LENGTH = ${TEXT_EVENT_LENGTH}\n`,
  );
});
