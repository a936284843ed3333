// Usage: npm run art -- [drinks] [ingredients] [identity] [--sheets]
// Without a list name, every list is processed. --sheets also writes contact sheets.
import { parseArgs } from 'node:util';
import { SHEET_DIRECTORY, writeContactSheets } from './contactSheet.js';
import { writeImageMap } from './imageMap.js';
import { syncImages } from './syncImages.js';

// Each name is a subdirectory whose index.js exports listArtJobs(): [{ outputPath, svg, size }].
const LIST_NAMES = ['drinks', 'ingredients', 'identity'];

const { values: options, positionals } = parseArgs({
  options: { sheets: { type: 'boolean' } },
  allowPositionals: true,
});

const unknownName = positionals.find((name) => !LIST_NAMES.includes(name));
if (unknownName) {
  console.error(`Unknown list "${unknownName}". Expected one of: ${LIST_NAMES.join(', ')}.`);
  process.exit(1);
}

for (const listName of positionals.length > 0 ? positionals : LIST_NAMES) {
  const { listArtJobs } = await import(`./${listName}/index.js`);
  const jobs = await listArtJobs();
  const { renderedCount, deletedCount } = await syncImages(listName, jobs);
  console.log(`${listName}: ${renderedCount} of ${jobs.length} rendered, ${deletedCount} deleted`);
  if (options.sheets) {
    const outputPaths = jobs.map((job) => job.outputPath);
    await writeContactSheets(listName, outputPaths);
    console.log(`${listName}: contact sheets written to ${SHEET_DIRECTORY}`);
  }
}
await writeImageMap();
