// Checks the contents and sizes of the phone bundles that `npm run build:native` writes to dist/.
import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

const OUTPUT_DIRECTORY = 'dist';
const BYTES_PER_MB = 1_000_000;
const MAX_BUNDLE_MB = 5.5;
const MAX_ASSETS_MB = 3;

// Source map paths start at the project root, with a leading slash.
const ENTRY_MODULE = '/index.ts';
const FORBIDDEN_MODULE_PATTERN = /^\/(dev|test)\/|\/node_modules\/(sql\.js|react-native-web)\//;

function readOutputJson(relativePath) {
  return JSON.parse(fs.readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

function assertTotalSize(context, relativePaths, maxMb) {
  const byteCount = relativePaths
    .map((relativePath) => fs.statSync(path.join(OUTPUT_DIRECTORY, relativePath)).size)
    .reduce((total, size) => total + size, 0);
  const sizeMb = byteCount / BYTES_PER_MB;
  context.diagnostic(`${sizeMb.toFixed(3)} MB`);
  assert.ok(sizeMb <= maxMb, `size ${sizeMb} MB exceeds the limit of ${maxMb} MB`);
}

const { fileMetadata } = readOutputJson('metadata.json');

for (const platform of ['android', 'ios']) {
  const { bundle, assets } = fileMetadata[platform];

  test(`the ${platform} bundle has no development or test module`, () => {
    const { sources } = readOutputJson(`${bundle}.map`);
    // A change in the path format would otherwise make the pattern match nothing.
    assert.ok(sources.includes(ENTRY_MODULE), `${bundle}.map does not list ${ENTRY_MODULE}`);
    const forbiddenModules = sources.filter((source) => FORBIDDEN_MODULE_PATTERN.test(source));
    assert.deepEqual(forbiddenModules, []);
  });

  test(`the ${platform} Hermes bundle is at most ${MAX_BUNDLE_MB} MB`, (context) => {
    assertTotalSize(context, [bundle], MAX_BUNDLE_MB);
  });

  test(`the ${platform} fonts and images total at most ${MAX_ASSETS_MB} MB`, (context) => {
    const assetPaths = assets.map((asset) => asset.path);
    assertTotalSize(context, assetPaths, MAX_ASSETS_MB);
  });
}
