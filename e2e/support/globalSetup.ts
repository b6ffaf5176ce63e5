import startDatabase from '../../demo/testing/globalSetup';
import { ensureWebBuild } from '../../scripts/lib/webBuild';

export default async function globalSetup(): Promise<() => Promise<void>> {
  await ensureWebBuild();
  return startDatabase();
}
