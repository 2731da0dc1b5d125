// Fails if an exported bundle contains a module from dev/.
// Usage: tsx dev/checkBundles.mts EXPORT_DIRECTORY, after `expo export --source-maps`.
import assert from 'node:assert/strict';
import { globSync, readFileSync } from 'node:fs';

const exportDirectory = process.argv[2];

for (const platform of ['ios', 'android']) {
  const mapPaths = globSync(`${exportDirectory}/_expo/static/js/${platform}/*.map`);
  const sources = mapPaths.flatMap(
    (path): string[] => JSON.parse(readFileSync(path, 'utf8')).sources,
  );
  // The positive control: it fails if the maps are absent or name their sources differently.
  assert(sources.includes('/App.tsx'), `The ${platform} source maps do not list /App.tsx`);
  assert.deepEqual(
    sources.filter((source) => /^\/(dev|test|e2e)\//.test(source)),
    [],
  );
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}
