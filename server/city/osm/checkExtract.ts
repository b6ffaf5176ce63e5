import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';

import { CityFileError, MAX_CITY_FILE_MB } from '../cityFileError';

/** Every .osm.pbf names its first block within its first bytes. */
const SIGNATURE = { text: 'OSMHeader', withinBytes: 32 };

/** Refuses what is plainly not a usable extract, without parsing it, and gives a digest of its content. */
export async function checkExtract(file: string): Promise<string> {
  try {
    const { size } = await stat(file);
    const head = await buffer(createReadStream(file, { end: SIGNATURE.withinBytes }));
    if (size === 0) throw new CityFileError('truncated', file);
    if (!head.includes(SIGNATURE.text)) throw new CityFileError('wrong_kind', file);
    if (size > MAX_CITY_FILE_MB * 1e6) throw new CityFileError('oversized', file);

    const hash = createHash('sha256');
    for await (const chunk of createReadStream(file)) hash.update(chunk);
    return hash.digest('hex').slice(0, 16);
  } catch (cause) {
    if (cause instanceof CityFileError) throw cause;
    const isMissing = (cause as NodeJS.ErrnoException).code === 'ENOENT';
    throw new CityFileError(isMissing ? 'missing' : 'unreadable', file, { cause });
  }
}
