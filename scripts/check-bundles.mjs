// Checks the output of `npm run export:production`, whose source maps list every bundled module.
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const MAX_BYTE_COUNT = 9_000_000;
const FORBIDDEN_MODULE = /^\/?(dev|e2e|src\/shared\/testing|node_modules\/react-native-web)\//;

const { fileMetadata } = JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, 'metadata.json')));

for (const platform of ['ios', 'android']) {
  const { bundle, assets } = fileMetadata[platform];
  const { sources } = JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, `${bundle}.map`)));
  if (!sources.some((source) => /^\/?src\/app\/App\.tsx$/.test(source))) {
    throw new Error(`platform=${platform}: source map paths are not relative to the project root`);
  }
  const forbiddenModules = sources.filter((source) => FORBIDDEN_MODULE.test(source));
  if (forbiddenModules.length > 0) {
    throw new Error(`platform=${platform} bundles ${forbiddenModules.join(', ')}`);
  }

  const files = new Set([bundle, ...assets.map((asset) => asset.path)]);
  const byteCount = [...files]
    .map((file) => statSync(path.join(OUTPUT_DIRECTORY, file)).size)
    .reduce((sum, size) => sum + size);
  console.log(
    `${platform}: ${sources.length} modules, none from dev/; ${(byteCount / 1e6).toFixed(2)} MB with assets`,
  );
  // With `--no-bytecode` the bundle is JavaScript, whose size is not that of a release.
  if (bundle.endsWith('.hbc') && byteCount >= MAX_BYTE_COUNT) {
    throw new Error(`platform=${platform}: byteCount=${byteCount} is not below ${MAX_BYTE_COUNT}`);
  }
}
