import { existsSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { hashJob, readManifest, writeManifest } from './manifest.js';
import { resolveFromRoot } from './paths.js';
import { renderJob } from './render.js';

const RENDER_CONCURRENCY = 2;

/** Renders the jobs whose hash changed or whose file is missing, and deletes orphaned files. */
export async function syncImages(listName, jobs) {
  const previousManifest = await readManifest(listName);
  const manifest = Object.fromEntries(jobs.map((job) => [job.outputPath, hashJob(job)]));

  const staleJobs = jobs.filter(
    ({ outputPath }) =>
      previousManifest[outputPath] !== manifest[outputPath] ||
      !existsSync(resolveFromRoot(outputPath)),
  );
  await Readable.from(staleJobs).forEach(renderJob, { concurrency: RENDER_CONCURRENCY });

  const orphanedPaths = Object.keys(previousManifest).filter((outputPath) => !manifest[outputPath]);
  for (const outputPath of orphanedPaths) await rm(resolveFromRoot(outputPath), { force: true });

  await writeManifest(listName, manifest);
  return { renderedCount: staleJobs.length, deletedCount: orphanedPaths.length };
}
