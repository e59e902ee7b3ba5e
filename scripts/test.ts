import { mkdir, readFile, rm } from 'node:fs/promises';
import path from 'node:path';

import type { JSONReport } from '@playwright/test/reporter';

import { provideBrowser } from './provideBrowser';
import { npm, playwright, ROOT, runJest, script } from './run';

const REPORTS = path.join(ROOT, '.cache/reports');
const JEST_REPORT = path.join(REPORTS, 'jest.json');
const PLAYWRIGHT_REPORT = path.join(REPORTS, 'playwright.json');

const read = async <Report>(file: string) => JSON.parse(await readFile(file, 'utf8')) as Report;

/** The run fails, but goes on, so that it shows everything that is wrong. */
function noteFailure(error: Error) {
  console.error(error.message);
  process.exitCode = 1;
}

script(async () => {
  await provideBrowser();
  await npm(['run', 'lint']);
  await npm(['run', 'typecheck']);

  await rm(REPORTS, { recursive: true, force: true });
  await mkdir(REPORTS, { recursive: true });
  await runJest(['--maxWorkers=100%', '--json', `--outputFile=${JEST_REPORT}`]).catch(noteFailure);
  await playwright(['test', '--reporter=list,json'], {
    PLAYWRIGHT_JSON_OUTPUT_FILE: PLAYWRIGHT_REPORT,
  }).catch(noteFailure);

  const units =
    await read<Record<'numPassedTests' | 'numFailedTests' | 'numRuntimeErrorTestSuites', number>>(
      JEST_REPORT,
    );
  const { stats, errors } = await read<JSONReport>(PLAYWRIGHT_REPORT);
  const failed = units.numFailedTests + units.numRuntimeErrorTestSuites + stats.unexpected + errors.length;
  console.log(`${units.numPassedTests + stats.expected} passed, ${failed} failed`);
});
