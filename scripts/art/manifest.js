// A manifest maps each output path of one job list to the hash of the job that produced it.
import { createHash } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { resolveFromRoot } from './paths.js';

function getManifestPath(listName) {
  return resolveFromRoot(`scripts/art/manifests/${listName}.json`);
}

export function hashJob({ svg, size }) {
  return createHash('sha256').update(`${size}\n${svg}`).digest('hex').slice(0, 16);
}

export async function readManifest(listName) {
  return JSON.parse(await readFile(getManifestPath(listName), 'utf8'));
}

export async function writeManifest(listName, manifest) {
  const sortedPaths = Object.keys(manifest).sort();
  await writeFile(getManifestPath(listName), `${JSON.stringify(manifest, sortedPaths, 2)}\n`);
}
