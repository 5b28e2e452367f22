import { areReadingsSufficient, combineReadings } from './consensus.js';
import { decodeImage } from './image/greyImage.js';
import { createPageReader } from './pageReader.js';
import { parsePayslip } from './parsing/parsePayslip.js';

// Most slips are settled by the first pass. The others look again at different scales.
const PASSES = [
  { surveyArea: 500_000, lineHeight: 22 },
  { surveyArea: 1_300_000, lineHeight: 30 },
  { surveyArea: 800_000, lineHeight: 18 },
];
const MAX_PASSES_WITHOUT_PAYSLIP = 2;

/** Loads the models into this process. `scanPayslip` turns an image file into the seven fields. */
export async function createPayslipEngine() {
  const { readPage } = await createPageReader();

  async function scanPayslip(imageBuffer) {
    const image = await decodeImage(imageBuffer);
    const readings = [];
    for (const [index, pass] of PASSES.entries()) {
      if (index >= MAX_PASSES_WITHOUT_PAYSLIP && readings.length === 0) break;
      const reading = parsePayslip(await readPage(image, pass));
      if (reading) readings.push(reading);
      if (areReadingsSufficient(readings)) break;
    }
    return combineReadings(readings);
  }

  return { scanPayslip };
}
