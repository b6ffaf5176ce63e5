import { startDemo } from '../../demo/main';
import { readDemoSettings } from '../../demo/settings';
import { runUntilSignal } from '../../server/lifecycle';
import { givenIn } from '../../server/settings/fields';
import { runProgram } from '../lib/programs';
import { ensureWebBuild } from '../lib/webBuild';

await runUntilSignal(async (onStop) => {
  const settings = readDemoSettings({ HOST: '0.0.0.0', ...givenIn(process.env) });
  const env = { EXPO_PUBLIC_API_URL: await startDemo(settings, ensureWebBuild, onStop) };
  const succeeded = await runProgram('expo', ['start', ...process.argv.slice(2)], { env, stdio: 'inherit' });
  // Expo reads the keyboard, Ctrl-C included, so the demo takes its cue from Expo.
  process.exitCode = succeeded ? 0 : 1;
  process.emit('SIGINT');
});
