import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { existsSync, readdirSync } from 'node:fs';
import { chmod, mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import pg from 'pg';

import { listen } from '../../server/listen';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

/** The folder that holds PostgreSQL's server programs, if they are installed. */
export function findPostgres(): string | undefined {
  const debian = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS) : [];
  return [
    ...(process.env.PATH ?? '').split(path.delimiter),
    ...debian.map((version) => path.join(DEBIAN_VERSIONS, version, 'bin')),
  ].find((folder) => existsSync(path.join(folder, 'initdb')));
}

export async function freePort(): Promise<number> {
  const listener = await listen('127.0.0.1', 0);
  await listener.close();
  return Number(new URL(listener.url).port);
}

export interface Postgres {
  url: string;
  restart(whileDown?: () => Promise<unknown>): Promise<void>;
  stop(): Promise<void>;
}

/** A throwaway PostgreSQL server on loopback. */
export async function startPostgres(settings: string[] = []): Promise<Postgres> {
  const programs = findPostgres();
  if (!programs) throw new Error('PostgreSQL is not installed: initdb was not found');
  const folder = await mkdtemp(path.join(os.tmpdir(), 'taxi-postgres-'));
  await chmod(folder, 0o777);
  const data = path.join(folder, 'data');
  const port = await freePort();

  const run = async (program: string, ...args: string[]): Promise<void> => {
    const file = path.join(programs, program);
    // PostgreSQL refuses to run as root.
    if (process.getuid?.() === 0)
      await promisify(execFile)('runuser', ['-u', 'nobody', '--', file, ...args], { cwd: folder });
    else await promisify(execFile)(file, args);
  };
  const options = [`port=${port}`, 'listen_addresses=127.0.0.1', `unix_socket_directories=${folder}`, ...settings];
  const control = (...args: string[]): Promise<void> =>
    run('pg_ctl', '-D', data, '-l', path.join(folder, 'log'), '-o', options.map((o) => `-c ${o}`).join(' '), ...args);

  await run('initdb', '-D', data, '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync');
  await control('start');
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    async restart(whileDown) {
      await control('stop');
      await Promise.resolve(whileDown?.()).finally(() => control('start'));
    },
    async stop() {
      await control('-m', 'immediate', 'stop');
      await rm(folder, { recursive: true });
    },
  };
}

/** Makes an empty database on the server at `serverUrl`, and returns its address. */
export async function createDatabase(serverUrl: string): Promise<string> {
  const name = `taxi_${randomUUID().replaceAll('-', '')}`;
  const client = new pg.Client(serverUrl);
  await client.connect();
  await client.query(`create database ${name}`);
  await client.end();
  return new URL(name, serverUrl).href;
}
