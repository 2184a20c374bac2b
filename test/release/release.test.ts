import { mkdirSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { basename, resolve } from 'node:path';

import { beforeAll, describe, expect, test } from 'vitest';

import { runTool } from './run-tool';

// Metro's cache would keep the address below for a later, real build, so this one has its own.
const TMPDIR = resolve('mobile/.expo/release-test');
mkdirSync(TMPDIR, { recursive: true });

const RELEASE = { TMPDIR, NODE_ENV: 'production', EXPO_PUBLIC_API_URL: 'https://ospiva.example' };

function expectOnlyProductCode(sourceMap, ownFile) {
  const { sources } = JSON.parse(readFileSync(sourceMap, 'utf8'));
  const own = sources
    .map((path) => path.replace(process.cwd(), ''))
    .filter((path) => !path.includes('node_modules'));
  expect(own.map((path) => basename(path))).toContain(ownFile);
  expect(own.filter((path) => /(^|\/)(dev|test|bench|__tests__)\//.test(path))).toEqual([]);
  expect(sources.filter((path) => /react-native-web\/|zxing/.test(path))).toEqual([]);
}

test('the built server holds nothing from dev/ or test/', () => {
  expectOnlyProductCode('server/dist/main.js.map', 'smtp.ts');
  expectOnlyProductCode('server/dist/admin.js.map', 'admin.ts');
});

describe('the phone bundles', () => {
  // Hermes's compiler has no build for Linux on Arm.
  const compiles = !(process.platform === 'linux' && process.arch === 'arm64');
  const command = `expo export -p ios -p android --source-maps${compiles ? '' : ' --no-bytecode'}`;
  beforeAll(() => void runTool(command, 'mobile', RELEASE), 900_000);

  test.each(['ios', 'android'])(
    '%s holds nothing from dev/ or test/, and is under 6.5 MB',
    (platform) => {
      const folder = `mobile/dist/_expo/static/js/${platform}`;
      const bundle = readdirSync(folder).find((name) => name.endsWith(compiles ? '.hbc' : '.js'));
      expectOnlyProductCode(`${folder}/${bundle}.map`, 'crash-reporter.ts');
      expect(statSync(`${folder}/${bundle}`).size).toBeLessThan(6_500_000);
    },
  );
});
