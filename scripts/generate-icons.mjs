// Renders the launcher, launch screen and notification icons from assets/brand/icon.svg.
import { mkdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

const PROJECT_ROOT = path.resolve(import.meta.dirname, '..');
const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Urigeiko/Images.xcassets';
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const IOS_SCALES = [2, 3];
const LAUNCH_ICON_SIZE = 112;

// The source is a 1024-unit square: one <rect> for the background, then the mark.
const squareIcon = await readFile(path.join(PROJECT_ROOT, 'assets/brand/icon.svg'), 'utf8');
const roundedIcon = squareIcon.replace('<rect ', '<rect rx="230" ');

function extractMark(viewBox) {
  return squareIcon.replace(/<rect [^>]*>/, '').replace(/viewBox="[^"]*"/, `viewBox="${viewBox}"`);
}

function renderSvg(svg, size) {
  return sharp(Buffer.from(svg)).resize(size, size);
}

async function writePng(image, relativePath) {
  const outputPath = path.join(PROJECT_ROOT, relativePath);
  await mkdir(path.dirname(outputPath), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(outputPath);
  console.log(relativePath);
}

const androidIcons = [
  { type: 'mipmap', name: 'ic_launcher', size: 48, svg: roundedIcon },
  // A launcher shows the central two thirds of an adaptive icon's layer.
  {
    type: 'mipmap',
    name: 'ic_launcher_foreground',
    size: 108,
    svg: extractMark('-256 -256 1536 1536'),
  },
  { type: 'drawable', name: 'ic_notification', size: 24, svg: extractMark('128 150 768 768') },
  { type: 'drawable', name: 'launch_icon', size: LAUNCH_ICON_SIZE, svg: roundedIcon },
];

for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
  for (const { type, name, size, svg } of androidIcons) {
    await writePng(
      renderSvg(svg, size * scale),
      `${ANDROID_RESOURCES}/${type}-${density}/${name}.png`,
    );
  }
}

for (const scale of IOS_SCALES) {
  await writePng(
    renderSvg(roundedIcon, LAUNCH_ICON_SIZE * scale),
    `${IOS_ASSETS}/LaunchIcon.imageset/LaunchIcon@${scale}x.png`,
  );
}

// The App Store rejects an icon that has an alpha channel.
await writePng(
  renderSvg(squareIcon, 1024).removeAlpha(),
  `${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`,
);
