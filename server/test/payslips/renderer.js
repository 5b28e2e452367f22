import { readFile } from 'node:fs/promises';
import { chromium } from '@playwright/test';
import sharp from 'sharp';
import { findChromium } from '../../../test/support/findChromium.js';

const FONT_DIRECTORY = new URL('../../../assets/fonts/', import.meta.url);
const FONT_FILES = { 'M PLUS': 'MPLUS1p-Regular.ttf', Jakarta: 'PlusJakartaSans-Regular.ttf' };
const PIXEL_RATIO = 2;
const EXIF_ORIENTATIONS = { 90: 8, 180: 3, 270: 6 };
const PAGE_STYLE = `
  body { margin: 0 } main { box-sizing: border-box; padding: 28px; background: white; font-size: 14px }
  h1 { font-size: 21px; margin: 6px 0 } h2 { font-size: 15px; margin: 8px 0 } p { margin: 8px 0 }
  table { width: 100%; border-collapse: collapse; margin-bottom: 12px } .grid { table-layout: fixed }
  td, th { padding: 4px 6px } th { font-weight: normal } .figure { text-align: right }
  .columns { display: flex; gap: 14px } .columns > div { flex: 1 }`;

async function createFontStyle() {
  const rules = Object.entries(FONT_FILES).map(async ([family, file]) => {
    const data = await readFile(new URL(file, FONT_DIRECTORY), 'base64');
    return `@font-face { font-family: "${family}"; src: url(data:font/ttf;base64,${data}) }`;
  });
  return (await Promise.all(rules)).join('');
}

/** The HTML of a sheet that lies tilted on a desk, partly in shadow. */
function createScene(sheet, aspect, random) {
  const [width, height] = aspect > 1 ? [1000, 750] : [750, 1000];
  const sheetWidth = random.float(0.68, 0.86) * Math.min(width, height * aspect);
  const drawAngle = limit => `${random.float(-limit, limit)}deg`;
  const hue = random.integer(15, 220);
  const lightness = random.integer(15, 75);
  const shadowStart = random.integer(30, 70);
  return `
    <section style="position: relative; display: grid; place-items: center; overflow: hidden; perspective: 1300px; width: ${width}px; height: ${height}px;
      background: repeating-linear-gradient(${drawAngle(90)}, hsl(${hue} 30% ${lightness}%), hsl(${hue} 30% ${lightness + 6}%) 9px, hsl(${hue} 30% ${lightness}%) 23px)">
      <img src="data:image/png;base64,${sheet.toString('base64')}" style="width: ${sheetWidth}px;
        transform: rotateX(${drawAngle(18)}) rotateY(${drawAngle(15)}) rotate(${drawAngle(11)})">
      <div style="position: absolute; inset: 0; background: linear-gradient(${drawAngle(180)},
        rgb(60 40 0 / 0.1) ${shadowStart}%, rgb(0 0 10 / ${random.float(0.25, 0.55)}) ${shadowStart + 5}%)"></div>
    </section>`;
}

/** Bends the rows of a sheet, as paper does when it is held or has been folded. */
async function curlSheet(sheet, random) {
  const { data, info } = await sharp(sheet)
    .ensureAlpha()
    .extend({ top: 40, bottom: 40, background: '#0000' })
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height, channels } = info;
  const stride = width * channels;
  const amplitude = random.float(0.008, 0.016) * width;
  const frequency = random.float(3, 6) / width;
  const phase = random.float(0, 2 * Math.PI);
  const offsets = Array.from(
    { length: stride },
    (_, index) => amplitude * Math.sin((frequency * index) / channels + phase),
  );
  const curled = data.map((_, index) => {
    const offset = offsets[index % stride] * (0.5 + index / data.length);
    const source = index + Math.floor(offset) * stride;
    const fraction = offset - Math.floor(offset);
    return (1 - fraction) * (data[source] ?? 0) + fraction * (data[source + stride] ?? 0);
  });
  return sharp(curled, { raw: { width, height, channels } }).png().toBuffer();
}

async function addCameraArtifacts(scene, random) {
  const { width, height } = await sharp(scene).metadata();
  const pixels = await sharp(scene).removeAlpha().blur(random.float(0.6, 1.2)).raw().toBuffer();
  const noisy = new Uint8ClampedArray(pixels).map(value => value + random.float(-9, 9));
  return sharp(noisy, { raw: { width, height, channels: 3 } });
}

/**
 * Starts Chromium. `renderImage` draws a layout as a 'scan' (PNG), or as a 'photo', a 'turned'
 * photo or a photo of 'curled' paper (JPEG).
 */
export async function createRenderer() {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ deviceScaleFactor: PIXEL_RATIO, offline: true });
  await page.setContent(
    `<!doctype html><style>${await createFontStyle()}${PAGE_STYLE}</style><body>`,
  );

  async function captureElement(html, selector) {
    await page.locator('body').evaluate(async (body, content) => {
      body.innerHTML = content;
      await body.querySelector('img')?.decode();
    }, html);
    return page.locator(selector).screenshot();
  }

  async function renderImage(layout, slip, condition, random) {
    const isJapanese = layout.region === 'ja';
    const font = random.pick([isJapanese ? '"M PLUS"' : 'Jakarta', 'sans-serif', 'serif']);
    const sheet = await captureElement(
      `<style>main { width: ${layout.width}px; font-family: ${font} } ${layout.style}</style>
      <main lang="${isJapanese ? 'ja' : 'en'}">${layout.render(slip)}</main>`,
      'main',
    );
    if (condition === 'scan') return sheet;

    const { width, height } = await sharp(sheet).metadata();
    const paper = condition === 'curled' ? await curlSheet(sheet, random) : sheet;
    const scene = await captureElement(createScene(paper, width / height, random), 'section');
    const photo = await addCameraArtifacts(scene, random);
    if (condition === 'turned') {
      const angle = random.pick([90, 180, 270]);
      photo.rotate(angle);
      if (random.chance(0.3)) photo.withMetadata({ orientation: EXIF_ORIENTATIONS[angle] });
    }
    return photo.jpeg({ quality: random.integer(60, 85) }).toBuffer();
  }

  return { renderImage, close: () => browser.close() };
}
