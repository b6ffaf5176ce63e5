import { type ChildProcess, fork, type ForkOptions } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import type { CityOptions } from '../../server/city/loadCity';
import type { CheckoutSettings } from '../../server/providers/checkout';
import { type Actors, actorsAt } from './actors';
import { ADMIN_TOKEN } from './testServer';

export interface ServerProcessOptions {
  databaseUrl: string;
  /** Give a restarted server the old one's port, and its callers carry on. */
  port?: number;
  /** Stops the clock at this time, in ms since 1970. By default it runs. */
  frozenAt?: number;
  /** By default, the straight-line stand-in. */
  city?: CityOptions;
  /** By default, a stand-in that dies with the server. */
  checkout?: CheckoutSettings;
}

export interface Child {
  url: string;
  usage(): Promise<NodeJS.ResourceUsage>;
  /** `kill -9` */
  kill(): Promise<void>;
  [Symbol.asyncDispose](): Promise<void>;
}

function nextMessage<Message>(child: ChildProcess): Promise<Message> {
  return new Promise((resolve, reject) => {
    child.once('message', resolve).once('exit', (code) => reject(new Error(`The server exited with ${code}`)));
  });
}

/** Runs a script that sends its address once it serves, and answers any message with its resource usage. */
export async function startChild(script: string, args: string[], options: ForkOptions = {}): Promise<Child> {
  const child = fork(script, args, { execArgv: ['--import', 'tsx'], ...options }).setMaxListeners(0);
  const exited = once(child, 'exit');
  const kill = async (): Promise<void> => {
    child.kill('SIGKILL');
    await exited;
  };
  return {
    url: await nextMessage<string>(child),
    usage() {
      child.send('usage');
      return nextMessage(child);
    },
    kill,
    [Symbol.asyncDispose]: kill,
  };
}

/** The real server in a process of its own. */
export async function startServerProcess(options: ServerProcessOptions): Promise<Child & Actors> {
  const child = await startChild(path.join(import.meta.dirname, 'serverProcessMain.ts'), [JSON.stringify(options)]);
  return { ...child, ...actorsAt(child.url, ADMIN_TOKEN) };
}
