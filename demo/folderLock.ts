import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import { connect, createServer } from 'node:net';
import path from 'node:path';

const SOCKETS = process.platform === 'win32' ? '\\\\.\\pipe' : '/tmp';

const socketOf = (claim: string): string => path.join(SOCKETS, `taxi-${claim}.sock`);

function isHeld(claim: string): Promise<boolean> {
  const socket = connect(socketOf(claim));
  return once(socket, 'connect')
    .then(
      () => true,
      ({ code }: NodeJS.ErrnoException) => code !== 'ENOENT' && code !== 'ECONNREFUSED',
    )
    .finally(() => socket.destroy());
}

/**
 * Claims `folder` for this process and returns the way to release it, or null if another process has it. A claim holds
 * while its socket is open, so unlike a timed lock it outlasts Ctrl-Z and ends the moment its process is killed.
 */
export async function lockFolder(folder: string): Promise<(() => Promise<void>) | null> {
  const claims = path.join(folder, 'claims');
  const ours = randomBytes(8).toString('hex');
  await mkdir(claims, { recursive: true });
  const holder = createServer((socket) => socket.destroy()).unref();
  await once(holder.listen(socketOf(ours)), 'listening');
  const release = async (): Promise<void> => {
    holder.close();
    await rm(path.join(claims, ours), { force: true });
  };

  // Claiming before looking means that two processes can never both miss each other.
  await writeFile(path.join(claims, ours), '');
  for (const claim of await readdir(claims)) {
    if (claim === ours) continue;
    if (await isHeld(claim)) return release().then(() => null);
    await rm(path.join(claims, claim), { force: true });
  }
  return release;
}
