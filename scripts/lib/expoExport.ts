import { StartupError } from '../../server/startupError';
import { runProgram } from './programs';

const TREE_SHAKING = { EXPO_UNSTABLE_METRO_OPTIMIZE_GRAPH: '1', EXPO_UNSTABLE_TREE_SHAKING: '1' };

export async function expoExport(platform: string, folder: string, flags: string[] = []): Promise<void> {
  const args = ['export', '--platform', platform, '--output-dir', folder, ...flags];
  if (!(await runProgram('expo', args, { env: { NODE_ENV: 'production', ...TREE_SHAKING } }))) {
    throw new StartupError(`The ${platform} build failed. The lines above say why.`);
  }
}
