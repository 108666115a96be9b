import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_DIRECTORY, runExpoCli } from './expoCommands';
import { runInTemporaryDirectory } from './runInTemporaryDirectory';

const PLATFORMS = ['ios', 'android'];

// Source map paths are relative to the project directory, with a leading slash.
const STORE_BILLING_SOURCE = '/src/platform/createStoreBilling.ts';

/** Matches `/dev/index.ts`, `/test/setup.js` and `/node_modules/@sqlite.org/sqlite-wasm/index.js`. */
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test)\/|\/@sqlite\.org\//;

function readBundleSources(outputDirectory: string, platform: string): string[] {
  const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter(fileName => fileName.endsWith('.map'))
    .flatMap(
      fileName => JSON.parse(readFileSync(path.join(bundleDirectory, fileName), 'utf8')).sources
    );
}

runInTemporaryDirectory(outputDirectory => {
  const platformArgs = PLATFORMS.flatMap(platform => ['--platform', platform]);
  // Bytecode does not change the source list, and its compiler does not run on Arm Linux.
  runExpoCli(
    ['export', ...platformArgs, '--source-maps', '--no-bytecode', '--output-dir', outputDirectory],
    PROJECT_DIRECTORY
  );

  for (const platform of PLATFORMS) {
    const sources = readBundleSources(outputDirectory, platform);
    const developmentSources = sources.filter(source => DEVELOPMENT_SOURCE_PATTERN.test(source));

    assert.ok(
      sources.includes(STORE_BILLING_SOURCE),
      `The ${platform} bundle lacks ${STORE_BILLING_SOURCE}`
    );
    assert.ok(
      developmentSources.length === 0,
      `The ${platform} bundle contains ${developmentSources.join(', ')}`
    );
    console.log(`${platform}: ${sources.length} sources, no development code`);
  }
});
