import { fork } from 'node:child_process';
import { once } from 'node:events';
import os from 'node:os';
import path from 'node:path';
import { text } from 'node:stream/consumers';

import { LAUNCHER } from '../paths';
import { CityFileError, type CityFileProblem } from './cityFileError';

export type BuilderMessage = { step: string } | { problem: CityFileProblem };

const MOST_OF_MEMORY_MB = Math.floor((os.totalmem() / 2 ** 20) * 0.7);

/**
 * The serialised `CityData` of an extract. Building takes several times the memory of serving, so it has a process of
 * its own, which gives that memory back and can run out of it without taking the server along.
 */
export async function buildInChild(
  file: string,
  onProgress?: (step: string) => void,
  heapMb = MOST_OF_MEMORY_MB,
): Promise<Buffer> {
  const child = fork(LAUNCHER, ['build-city', path.resolve(file)], {
    execArgv: [`--max-old-space-size=${heapMb}`],
    silent: true,
  });
  let problem: CityFileProblem | undefined;
  child.on('message', (message: BuilderMessage) => {
    if ('step' in message) onProgress?.(message.step);
    else problem = message.problem;
  });

  const [chunks, complaint, [exitCode, signal]] = await Promise.all([
    child.stdout!.toArray(),
    text(child.stderr!),
    once(child, 'close'),
  ]);
  // The system ends a process that has used up the machine's memory with SIGKILL.
  if (signal === 'SIGKILL' || complaint.includes('out of memory')) problem = 'out_of_memory';
  if (problem) throw new CityFileError(problem, file);
  if (exitCode !== 0) throw new Error(`Preparing ${file} failed (${signal ?? exitCode}).\n${complaint}`);
  return Buffer.concat(chunks);
}
