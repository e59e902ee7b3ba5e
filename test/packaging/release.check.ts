import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import { isBuiltin } from 'node:module';
import path from 'node:path';
import { before, describe, test } from 'node:test';

import { build } from 'esbuild';

import { dependencies } from '../../package.json';
import { filesUnder } from '../../scripts/files';
import { serverBundle } from '../../scripts/releaseBuild';
import { expo, ROOT } from '../../scripts/run';

const EXPORTS = path.join(ROOT, '.cache/release-check');
const HERMES_LIMIT_BYTES = 8_000_000;
const TOOLING = /^(dev|test|bench|scripts)\/|^(?!node_modules\/).*\.test\.tsx?$/;

const exported = (platform: string, ending: string) =>
  filesUnder(path.join(EXPORTS, '_expo/static/js', platform)).filter((file) => file.endsWith(ending));

function assertNoTooling(modules: string[]) {
  assert.ok(modules.includes('domain/statusTable.ts'), 'modules are named from the project’s folder');
  assert.deepEqual(
    modules.filter((name) => TOOLING.test(name)),
    [],
  );
}

describe('the app’s release exports', () => {
  before(() => expo(['export', '--platform', 'all', '--source-maps', '--output-dir', EXPORTS]));

  for (const platform of ['web', 'ios', 'android']) {
    test(`${platform} holds nothing from dev/ or test/`, () => {
      const sources = exported(platform, '.map').flatMap(
        (map) => JSON.parse(readFileSync(map, 'utf8')).sources,
      );
      assertNoTooling(sources.map((source) => source.replace(ROOT, '').replace(/^\//, '')));
    });
  }

  for (const platform of ['ios', 'android']) {
    test(`the Hermes bundle for ${platform} stays below 8 MB`, (t) => {
      const sizes = exported(platform, '.hbc').map((bundle) => statSync(bundle).size);
      t.diagnostic(`${sizes} bytes`);
      assert.equal(sizes.length, 1);
      assert.ok(sizes[0] < HERMES_LIMIT_BYTES);
    });
  }
});

test('the server holds nothing from dev/ or test/, and needs exactly the package’s dependencies', async () => {
  const { metafile } = await build({ ...serverBundle, write: false, metafile: true });
  assertNoTooling(Object.keys(metafile.inputs));

  const packages = Object.values(metafile.outputs)
    .flatMap(({ imports }) => imports.map((imported) => imported.path))
    .filter((name) => !isBuiltin(name))
    .map((name) => name.split('/', name.startsWith('@') ? 2 : 1).join('/'));
  assert.deepEqual(new Set(packages), new Set(Object.keys(dependencies)));
});
