import type { BrowserContext, ConsoleMessage } from '@playwright/test';

const REFUSED = /^Failed to load resource: the server responded with a status of (\d+)/;
/** The second is how Chromium words it for a service worker. */
const OFFLINE = /net::ERR_INTERNET_DISCONNECTED|^An unknown error occurred when fetching the script/;

/** Collects what no test may cause: a console error, an uncaught exception, or a request to another machine. */
export async function watchForFaults(context: BrowserContext, expectedStatuses: Set<number>): Promise<string[]> {
  const faults: string[] = [];
  const isExpected = (message: ConsoleMessage): boolean =>
    OFFLINE.test(message.text()) || expectedStatuses.has(Number(REFUSED.exec(message.text())?.[1]));

  context.on('console', (message) => {
    if (message.type() === 'error' && !isExpected(message)) {
      faults.push(`Console error: ${message.text()} (${message.location().url})`);
    }
  });
  context.on('weberror', (thrown) => faults.push(`Uncaught: ${thrown.error().stack ?? thrown.error().message}`));
  await context.route(/^https?:\/\/(?!127\.0\.0\.1[:/]|localhost[:/])/, (route) => {
    faults.push(`Left the machine: ${route.request().url()}`);
    return route.abort();
  });
  return faults;
}
