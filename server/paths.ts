import path from 'node:path';

/** This file and the bundles built from it both sit one folder below the package's root. */
export const PACKAGE_ROOT = path.resolve(import.meta.dirname, '..');

export const WEB_ROOT = path.join(PACKAGE_ROOT, 'dist', 'web');

/** Runs any command, in a clone and in an installed copy alike. */
export const LAUNCHER = path.join(PACKAGE_ROOT, 'scripts', 'launch.mjs');
