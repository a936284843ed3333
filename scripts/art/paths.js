import path from 'node:path';

const REPOSITORY_ROOT = path.resolve(import.meta.dirname, '../..');

/** Returns the absolute path of a path relative to the repository root. */
export function resolveFromRoot(relativePath) {
  return path.join(REPOSITORY_ROOT, relativePath);
}
