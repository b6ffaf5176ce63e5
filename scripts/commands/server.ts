import { runUntilSignal } from '../../server/lifecycle';
import { startServer } from '../../server/main';
import { readProductionSettings } from '../../server/settings/production';
import { ensureWebBuild } from '../lib/webBuild';

await runUntilSignal((onStop) => startServer(readProductionSettings(process.env), ensureWebBuild, onStop));
