import { createHash, randomUUID } from 'node:crypto';
import { access, constants, mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { serialize } from 'node:v8';

import lockfile from 'proper-lockfile';

import { CITY_FORMAT } from './buildCity';
import { buildInChild } from './buildInChild';
import { CityFileError } from './cityFileError';
import { checkExtract } from './osm/checkExtract';

export interface CitySource {
  /** An .osm.pbf extract. */
  file: string;
  cacheDir: string;
  onProgress?: (step: string) => void;
}

const CHECKSUM_BYTES = 32;

/** The lock only saves repeated work. The write is atomic, so losing the lock does no harm. */
const LOCK = {
  realpath: false,
  stale: 10_000,
  update: 2000,
  retries: { retries: 2400, factor: 1, minTimeout: 250 },
  onCompromised: (): void => undefined,
};

/** The serialised `CityData` of an extract, built first if need be, and a name for this version of it. */
export async function cachedCity(source: CitySource): Promise<{ bytes: Buffer; version: string }> {
  const digest = await checkExtract(source.file);
  const cacheFile = path.join(source.cacheDir, `${digest}.city`);
  const bytes = (await readCache(cacheFile)) ?? (await fillCache(cacheFile, source));
  return { bytes, version: `${digest}-${CITY_FORMAT}` };
}

/** It covers the format and the serialiser's version too, so a stale cache fails it just as a damaged one does. */
function checksumOf(bytes: Buffer): Buffer {
  return createHash('sha256').update(String(CITY_FORMAT)).update(serialize(null)).update(bytes).digest();
}

async function readCache(cacheFile: string): Promise<Buffer | null> {
  const stored = await readFile(cacheFile).catch(() => null);
  if (!stored) return null;
  const bytes = stored.subarray(CHECKSUM_BYTES);
  return checksumOf(bytes).equals(stored.subarray(0, CHECKSUM_BYTES)) ? bytes : null;
}

async function fillCache(cacheFile: string, { file, cacheDir, onProgress }: CitySource): Promise<Buffer> {
  try {
    await mkdir(cacheDir, { recursive: true });
    await access(cacheDir, constants.W_OK);
  } catch (cause) {
    throw new CityFileError('no_cache', file, { cause });
  }
  const release = await lockfile.lock(cacheFile, LOCK);
  const draft = `${cacheFile}.${randomUUID()}.tmp`;
  try {
    const builtMeanwhile = await readCache(cacheFile);
    if (builtMeanwhile) return builtMeanwhile;
    const bytes = await buildInChild(file, onProgress);
    await writeFile(draft, [checksumOf(bytes), bytes]);
    await rename(draft, cacheFile);
    return bytes;
  } finally {
    await rm(draft, { force: true });
    await release().catch(LOCK.onCompromised);
  }
}
