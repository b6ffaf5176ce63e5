import { startDemo } from '../../demo/main';
import { readDemoSettings } from '../../demo/settings';
import { runUntilSignal } from '../../server/lifecycle';
import { ensureWebBuild } from '../lib/webBuild';

await runUntilSignal((onStop) => startDemo(readDemoSettings(process.env), ensureWebBuild, onStop));
