import { spawnSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';

const MODULE_NAMES = readdirSync('modules');

function listFiles(directory, suffix) {
  return readdirSync(directory, { recursive: true })
    .filter((path) => path.endsWith(suffix))
    .map((path) => join(directory, path));
}

function readModuleFile(moduleName, suffix) {
  const [path] = listFiles(join('modules', moduleName), suffix);
  return readFileSync(path, 'utf8');
}

function findMatches(source, pattern) {
  return [...source.matchAll(pattern)].map((match) => match[1]).sort();
}

/** Maps each function's name to its kind and its parameter count. */
function findFunctions(source, pattern, isAsync) {
  const entries = [...source.matchAll(pattern)].map(({ 0: text, groups }) => [
    groups.name,
    { isAsync: isAsync(text), parameterCount: groups.parameters?.match(/:/g)?.length ?? 0 },
  ]);
  return Object.fromEntries(entries);
}

function describeTypeScriptModule(source) {
  const [classBody] = findMatches(source, /declare class .*\{([^}]*)\}/g);
  const events = findMatches(source, /^ {2}(on\w+)\(event/gm);
  return {
    name: findMatches(source, /requireNativeModule<\w+>\('(\w+)'\)/g),
    functions: findFunctions(classBody, /^ {2}(?<name>\w+)\((?<parameters>[^)]*)\).*/gm, (text) =>
      text.includes('Promise<'),
    ),
    declaredEvents: events,
    sentEvents: events,
    hasView: source.includes('requireNativeView<'),
  };
}

/** The Expo Modules API reads the same in Swift and Kotlin. */
function describeNativeModule(source) {
  return {
    name: findMatches(source, /\bName\("(\w+)"\)/g),
    functions: findFunctions(
      source,
      /\w*Function(<.*>)?\("(?<name>\w+)"\) \{(?<parameters>.*->)?/g,
      (text) => text.startsWith('Async'),
    ),
    declaredEvents: findMatches(findMatches(source, /\bEvents\((.*)\)/g).join(), /"(\w+)"/g),
    sentEvents: findMatches(source, /sendEvent\("(\w+)"/g),
    hasView: /\bView\(/.test(source),
  };
}

function findSyntaxErrors(swiftSource) {
  return parse('swift', swiftSource)
    .root()
    .findAll({ rule: { kind: 'ERROR' } })
    .map((node) => node.text());
}

beforeAll(() => registerDynamicLanguage({ swift }));

describe.each(MODULE_NAMES)('modules/%s', (moduleName) => {
  it.each(['swift', 'kt'])('has the same functions and events in .ts and .%s', (extension) => {
    const expected = describeTypeScriptModule(readModuleFile(moduleName, 'index.ts'));
    expect(expected.functions).not.toEqual({});
    expect(describeNativeModule(readModuleFile(moduleName, `Module.${extension}`))).toEqual(
      expected,
    );
  });
});

it('detects a Swift syntax error', () => {
  expect(findSyntaxErrors('func start( {')).not.toEqual([]);
});

it.each(listFiles('modules', '.swift'))('%s parses', (path) => {
  expect(findSyntaxErrors(readFileSync(path, 'utf8'))).toEqual([]);
});

it('passes ktlint', () => {
  const result = spawnSync('ktlint', listFiles('modules', '.kt'), { encoding: 'utf8' });
  expect(result.error, 'ktlint must be on the PATH').toBeUndefined();
  expect(result.status, result.stdout + result.stderr).toBe(0);
});
