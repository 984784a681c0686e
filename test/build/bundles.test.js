/** Exports the production entry point for every platform and inspects the output. */
import assert from 'node:assert/strict';
import { mkdtempSync, readFileSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, before, test } from 'node:test';
import { runExpo } from '../support/expoCli.js';

const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';

// hermes-compiler has no binary for Linux on Arm.
const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';

const outputDirectory = mkdtempSync(join(tmpdir(), 'hearthday-export-'));

before(() => {
  const args = ['export', '--platform', 'all', '--source-maps', '--output-dir', outputDirectory];
  return runExpo(hasHermesCompiler ? args : [...args, '--no-bytecode']);
});

after(() => rmSync(outputDirectory, { recursive: true }));

function readOutputFiles(platform, extension) {
  const directory = join(outputDirectory, '_expo/static/js', platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith(extension))
    .map((fileName) => readFileSync(join(directory, fileName)));
}

/** Returns the bundled modules' paths from the source maps, such as "/src/device/clock.js". */
const listModules = (platform) =>
  readOutputFiles(platform, '.map').flatMap((sourceMap) => JSON.parse(sourceMap).sources);

for (const platform of ['android', 'ios']) {
  test(`the ${platform} bundle is Hermes bytecode`, { skip: !hasHermesCompiler }, () => {
    const [bundle] = readOutputFiles(platform, '.hbc');
    assert.equal(bundle.subarray(0, 8).toString('hex'), HERMES_MAGIC_NUMBER);
  });

  test(`the ${platform} bundle has no web module`, () => {
    const webModules = listModules(platform).filter((path) =>
      /^\/(src\/.*\.web\.js$|node_modules\/react-native-web\/)/.test(path),
    );
    assert.deepEqual(webModules, []);
  });
}

for (const platform of ['android', 'ios', 'web']) {
  test(`the ${platform} bundle has the production entry point and the routes`, () => {
    const modules = listModules(platform);
    assert.ok(modules.includes('/index.js'));
    assert.ok(modules.includes('/app/(tabs)/index.js'));
  });

  test(`the ${platform} bundle has no module from dev/, test/, bench/ or server/`, () => {
    const forbiddenModules = listModules(platform).filter((path) =>
      /^\/(dev|test|bench|server)\//.test(path),
    );
    assert.deepEqual(forbiddenModules, []);
  });
}

test('only the android bundle has the widget', () => {
  const platforms = ['android', 'ios', 'web'].filter((platform) =>
    listModules(platform).includes('/src/widget/TodayWidget.js'),
  );
  assert.deepEqual(platforms, ['android']);
});
