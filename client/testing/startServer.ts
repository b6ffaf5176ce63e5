import { fork } from 'node:child_process';

export default async function startServer(): Promise<void> {
  const child = fork('demo/testing/serveForJest.ts', { execArgv: ['--import', 'tsx'] });
  const { url, adminToken } = await new Promise<{ url: string; adminToken: string }>((resolve, reject) => {
    child.once('message', resolve).once('exit', () => reject(new Error('The test server did not start')));
  });
  Object.assign(globalThis, { testServerProcess: child });
  // The second setting leaves Node's fetch in place of Expo's, which needs a phone.
  Object.assign(process.env, { EXPO_PUBLIC_API_URL: url, EXPO_PUBLIC_USE_RN_FETCH: '1', TEST_ADMIN_TOKEN: adminToken });
}
