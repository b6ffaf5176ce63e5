import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { PACKAGE_ROOT } from '../../server/paths';
import { exitWith, StartupError } from '../../server/startupError';
import { openApiJson } from '../lib/openApi';

const file = path.join(PACKAGE_ROOT, 'openapi.json');

if (!process.argv.includes('--check')) await writeFile(file, openApiJson());
else if ((await readFile(file, 'utf8')) !== openApiJson()) {
  exitWith(new StartupError('openapi.json differs from shared/contract. Run `npm run openapi` and commit the result.'));
}
console.log('openapi.json is up to date.');
