// The process that `buildInChild` starts. It writes the serialised city to its standard output.
import { serialize } from 'node:v8';

import { buildCity } from './buildCity';
import type { BuilderMessage } from './buildInChild';
import { CityFileError } from './cityFileError';

function report(message: BuilderMessage): void {
  process.send?.(message);
}

try {
  process.stdout.write(serialize(await buildCity(process.argv[2]!, (step) => report({ step }))));
} catch (error) {
  if (!(error instanceof CityFileError)) throw error;
  report({ problem: error.problem });
}
