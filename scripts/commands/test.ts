import { findPostgres } from '../../demo/testing/postgres';
import { findChromium } from '../../e2e/support/chromium';
import { type Program, runProgram } from '../lib/programs';

const suites: [string, Program, string[]][] = [
  ['Rules and API', 'vitest', ['run']],
  ['Screens, as on iOS and Android', 'jest', ['--maxWorkers=2']],
];
const skipped: string[] = [];

if (findChromium()) suites.push(['The app in Chromium', 'playwright', ['test']]);
else skipped.push('the browser tests: Chromium is not on the PATH, and CHROMIUM is not set');
if (!findPostgres()) skipped.push('the race, crash and production tests: PostgreSQL is not installed');

const warnOfSkips = (): void => skipped.forEach((what) => console.warn(`*** SKIPPING ${what}. ***`));

warnOfSkips();
if (process.env.CI && skipped.length > 0) {
  console.error('CI is set, so nothing may be skipped.');
  process.exit(1);
}

const outcomes: string[] = [];
for (const [name, program, args] of suites) {
  console.log(`\n=== ${name} ===\n`);
  const startedAt = Date.now();
  const passed = await runProgram(program, args);
  outcomes.push(`${passed ? 'PASSED' : 'FAILED'}  ${name} (${Math.round((Date.now() - startedAt) / 1000)} s)`);
  if (!passed) process.exitCode = 1;
}
console.log(`\n${outcomes.join('\n')}`);
warnOfSkips();
