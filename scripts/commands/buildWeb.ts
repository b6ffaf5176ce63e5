import { exitWith } from '../../server/startupError';
import { ensureWebBuild } from '../lib/webBuild';

await ensureWebBuild().catch(exitWith);
console.log('dist/web is up to date.');
