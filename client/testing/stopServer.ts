import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';

export default async function stopServer(): Promise<void> {
  const { testServerProcess } = globalThis as unknown as { testServerProcess: ChildProcess };
  testServerProcess.disconnect();
  await once(testServerProcess, 'exit');
}
