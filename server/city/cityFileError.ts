export const MAX_CITY_FILE_MB = 100;

const EXPLANATIONS = {
  missing: 'is missing: there is no file at that path.',
  unreadable: 'cannot be read. Check that it is a file, and its permissions.',
  wrong_kind: 'is the wrong kind of file. It must be an OpenStreetMap extract in the .osm.pbf format, zlib-compressed.',
  truncated: 'is truncated or damaged. Download it again.',
  oversized: `is oversized: the limit is ${MAX_CITY_FILE_MB} MB. Cut it down to the area you serve.`,
  no_roads: 'has no roads that a car can drive on. It may be truncated, or cut from the wrong area.',
  out_of_memory: 'is too large to prepare in the memory of this machine. Cut it down to the area you serve.',
  no_cache: 'cannot be prepared, because the cache folder cannot be written to. Set CACHE_DIR to one that can.',
};

export type CityFileProblem = keyof typeof EXPLANATIONS;

/** A fault in the extract that whoever runs the server can put right. */
export class CityFileError extends Error {
  override readonly name = 'CityFileError';

  constructor(
    readonly problem: CityFileProblem,
    file: string,
    options?: ErrorOptions,
  ) {
    super(`The city file ${file} ${EXPLANATIONS[problem]}`, options);
  }
}
