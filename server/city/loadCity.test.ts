import { readdir, readFile, truncate, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { describe, expect, it, vi } from 'vitest';

import { MONTEVIDEO } from '../../demo/montevideo';
import { buildInChild } from './buildInChild';
import { MAX_CITY_FILE_MB } from './cityFileError';
import { CityFileError, type CityOptions, loadCity, prepareCity } from './loadCity';
import { sketchBytes, STREET, temporaryExtract } from './testing/sketch';

const townWith = (name: string) => sketchBytes({ map: ['a   b'], ways: { ab: { ...STREET, name } } });
const TOWN = townWith('Mill Lane');

describe('a bad file', () => {
  async function expectRefusal(source: CityOptions, cause: string) {
    const error = await loadCity(source).catch((thrown) => thrown);
    expect(error).toBeInstanceOf(CityFileError);
    expect(error.message).toContain(source.file);
    expect(error.message).toContain(cause);
  }

  it.each([
    ['empty', '', 'truncated'],
    ['cut short', TOWN.subarray(0, -10), 'truncated'],
    ['garbled', Buffer.from(TOWN).fill(7, TOWN.length - 30), 'damaged'],
    ['XML', '<?xml version="1.0"?><osm version="0.6"></osm>', 'wrong kind'],
    ['all footpaths', sketchBytes({ map: ['a b'], ways: { ab: { highway: 'footway' } } }), 'no roads'],
  ])('is refused when it is %s', async (_, content, cause) => {
    await expectRefusal(await temporaryExtract(content), cause);
  });

  it('is refused when it is missing, a folder, without a cache folder or oversized', async () => {
    const { file, cacheDir } = await temporaryExtract(TOWN);
    await expectRefusal({ file: `${file}.gone`, cacheDir }, 'missing');
    await expectRefusal({ file: path.dirname(file), cacheDir }, 'cannot be read');
    await expectRefusal({ file, cacheDir: path.join(file, 'cache') }, 'CACHE_DIR');
    await truncate(file, MAX_CITY_FILE_MB * 1e6 + 1);
    await expectRefusal({ file, cacheDir }, `the limit is ${MAX_CITY_FILE_MB} MB`);
  });

  it('is refused when preparing it runs out of memory', async () => {
    await expect(buildInChild(MONTEVIDEO.file, undefined, 40)).rejects.toMatchObject({ problem: 'out_of_memory' });
  });
});

describe('the cache', () => {
  it('is built once, with progress, however many load at the same moment', async () => {
    const source = { ...(await temporaryExtract(TOWN)), onProgress: vi.fn() };
    await Promise.all([prepareCity(source), prepareCity(source), loadCity(source)]);

    expect((await loadCity(source)).info.name).toBe('sketch');
    expect((await loadCity({ ...source, name: 'Millbrook' })).info.name).toBe('Millbrook');
    expect(source.onProgress).toHaveBeenCalledTimes(4);
    expect(source.onProgress).toHaveBeenCalledWith('Reading sketch-latest.osm.pbf (1 of 4)');
  });

  it('is rebuilt when it is damaged', async () => {
    const source = await temporaryExtract(TOWN);
    await prepareCity(source);
    const [cacheName, ...leftovers] = await readdir(source.cacheDir);
    const cacheFile = path.join(source.cacheDir, cacheName!);
    await writeFile(cacheFile, (await readFile(cacheFile, 'latin1')).replaceAll('Mill', 'Hill'), 'latin1');

    expect(leftovers).toEqual([]);
    expect((await loadCity(source)).search('mill')).toMatchObject([{ label: 'Mill Lane' }]);
  });

  it('is replaced, with a new version of the tiles, when the extract changes', async () => {
    const source = await temporaryExtract(TOWN);
    const before = await loadCity(source);
    await writeFile(source.file, townWith('Quay Road'));
    const after = await loadCity(source);

    expect(after.search('quay')).toMatchObject([{ label: 'Quay Road' }]);
    expect(after.info.tiles?.version).not.toBe(before.info.tiles?.version);
  });
});
