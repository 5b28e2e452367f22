// Draws a seeded set of payslips and writes them with their truth.json.
// Usage: node server/test/payslips/generate.js tuning|held-out|fixtures OUTPUT_DIRECTORY [SEED]

import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { englishLayouts } from './layouts/english.js';
import { heldOutLayouts } from './layouts/heldOut.js';
import { japaneseLayouts } from './layouts/japanese.js';
import { otherDocumentLayouts } from './layouts/otherDocuments.js';
import { createRandom } from './random.js';
import { createRenderer } from './renderer.js';
import { createSlip } from './slips.js';

const LAYOUTS = {
  ...japaneseLayouts,
  ...englishLayouts,
  ...heldOutLayouts,
  ...otherDocumentLayouts,
};

function listImages(layouts, conditions) {
  return Object.keys(layouts).flatMap(layout =>
    conditions.map((condition, index) => {
      const extension = condition === 'scan' ? 'png' : 'jpg';
      return { file: `${layout}-${index + 1}-${condition}.${extension}`, layout, condition };
    }),
  );
}

const IMAGE_SETS = {
  tuning: [
    ...listImages({ ...japaneseLayouts, ...englishLayouts }, [
      'scan',
      'photo',
      'photo',
      'turned',
      'curled',
    ]),
    ...listImages(otherDocumentLayouts, ['scan', 'photo']),
  ],
  'held-out': listImages(heldOutLayouts, ['scan', 'photo', 'photo', 'turned', 'curled']),
  fixtures: [
    { file: 'ja-photo.jpg', layout: 'ja-spaced-ledger', condition: 'photo' },
    { file: 'ja-dark-screenshot.png', layout: 'ja-dark-app', condition: 'scan' },
    { file: 'en-scan.png', layout: 'us-check-stub', condition: 'scan' },
    { file: 'not-a-payslip.jpg', layout: 'not-invoice-ja', condition: 'photo' },
  ],
};

const [setName, outputDirectory, seed = '1'] = process.argv.slice(2);
if (!IMAGE_SETS[setName] || !outputDirectory) {
  console.error(`Usage: generate.js ${Object.keys(IMAGE_SETS).join('|')} OUTPUT_DIRECTORY [SEED]`);
  process.exit(2);
}

await mkdir(outputDirectory, { recursive: true });
const renderer = await createRenderer();
const truth = [];
for (const { file, layout, condition } of IMAGE_SETS[setName]) {
  const random = createRandom(`${seed}-${file}`);
  const slip = createSlip(random, LAYOUTS[layout].region);
  const image = await renderer.renderImage(LAYOUTS[layout], slip, condition, random);
  await writeFile(path.join(outputDirectory, file), image);
  const nothing = Object.fromEntries(Object.keys(slip.expected).map(field => [field, null]));
  truth.push({
    file,
    layout,
    condition,
    expected: layout in otherDocumentLayouts ? nothing : slip.expected,
  });
}
await renderer.close();
await writeFile(path.join(outputDirectory, 'truth.json'), `${JSON.stringify(truth, null, 2)}\n`);
