// Runs Playwright with this script's arguments. A failed test must then pass several times in a
// row: Playwright's own retry needs one pass, and so hides a test that fails regularly.
import { spawnSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';

const REQUIRED_PASS_COUNT = 4;
const LAST_RUN_PATH = 'test-results/.last-run.json';

function runTests(...options) {
  const playwrightArguments = ['test', ...process.argv.slice(2), ...options];
  return spawnSync('playwright', playwrightArguments, { stdio: 'inherit' }).status === 0;
}

if (!runTests()) {
  const failedRun = readFileSync(LAST_RUN_PATH);
  for (let passCount = 0; passCount < REQUIRED_PASS_COUNT; passCount++) {
    writeFileSync(LAST_RUN_PATH, failedRun);
    if (!runTests('--last-failed', '--max-failures=1')) process.exit(1);
  }
}
