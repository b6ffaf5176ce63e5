import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { LAUNCHER } from '../../server/paths';
import type { Environment } from '../../server/settings/fields';
import { readDemoSettings } from '../settings';
import { ADMIN_TOKEN } from './testServer';

export interface Launched {
  /** Its address, once it serves. Rejects with all that it printed if it ends first. */
  ready: Promise<string>;
  output(): string;
  signal(signal: NodeJS.Signals): void;
  /** Resolves to its exit code. */
  end(signal: NodeJS.Signals): Promise<number | null>;
  [Symbol.asyncDispose](): Promise<void>;
}

const READY = /(?:Address: +|"url":")(http:[^\s"]+)[\s"]/;

/** Runs `npm start` or `npm run server` as a user would, on a free port, with no settings but these. */
export function launch(command: 'start' | 'server', settings: Environment, launcher = LAUNCHER): Launched {
  const child = spawn(process.execPath, [launcher, command], {
    env: { PATH: process.env.PATH, PORT: '0', WEB: 'off', ...settings },
  });
  const ended = once(child, 'close').then(([code]) => code as number | null);
  let output = '';
  const ready = new Promise<string>((resolve, reject) => {
    const read = (text: string): void => {
      output += text;
      const url = READY.exec(output)?.[1];
      if (url) resolve(url);
    };
    child.stdout.setEncoding('utf8').on('data', read);
    child.stderr.setEncoding('utf8').on('data', read);
    void ended.then((code) => reject(new Error(`Exit ${code}: ${output}`)));
  });
  const signal = (name: NodeJS.Signals): void => void child.kill(name);
  const end: Launched['end'] = (name) => {
    signal(name);
    return ended;
  };
  return { ready, output: () => output, signal, end, [Symbol.asyncDispose]: async () => void (await end('SIGKILL')) };
}

/** The least that production starts with. */
export function productionSettings(databaseUrl: string, smsGatewayUrl: string): Environment {
  return {
    DATABASE_URL: databaseUrl,
    CITY_FILE: readDemoSettings({}).CITY_FILE,
    SMS_GATEWAY_URL: `${smsGatewayUrl}/send?to={to}&text={text}`,
    ADMIN_TOKEN,
    PUBLIC_URL: 'https://taxi.example',
  };
}
