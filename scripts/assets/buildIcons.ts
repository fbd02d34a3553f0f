/** Renders the app icons, the splash image and the favicon to assets/icons. */
import { readFileSync, writeFileSync } from 'node:fs';

import sharp from 'sharp';

import {
  ANIMAL_GRID,
  BACKGROUND,
  createSvg,
  MONOCHROME_MASCOT,
  roundCorners,
  scaleAroundCenter,
  SHADOWED_MASCOT,
} from './iconArtwork';
import { resolveProjectPath } from './projectFiles';

/** Fits the mascot inside Android's safe zone: a 66 dp circle on the 108 dp layer. */
const ADAPTIVE_SCALE = 0.62;

const APP_ICON = BACKGROUND + scaleAroundCenter(SHADOWED_MASCOT, 1.04);

const IMAGES = [
  { fileName: 'icon.png', pixelSize: 1024, markup: APP_ICON, isOpaque: true },
  { fileName: 'adaptive-background.png', pixelSize: 432, markup: BACKGROUND, isOpaque: true },
  {
    fileName: 'adaptive-foreground.png',
    pixelSize: 432,
    markup: scaleAroundCenter(SHADOWED_MASCOT, ADAPTIVE_SCALE),
  },
  {
    fileName: 'adaptive-monochrome.png',
    pixelSize: 432,
    markup: scaleAroundCenter(MONOCHROME_MASCOT, ADAPTIVE_SCALE),
  },
  { fileName: 'splash.png', pixelSize: 600, markup: ANIMAL_GRID },
  { fileName: 'favicon.png', pixelSize: 48, markup: roundCorners(APP_ICON) },
];

/** Chromium can request a linked favicon again when the URL changes. */
function inlineFavicon(): void {
  const htmlPath = resolveProjectPath('public/index.html');
  const base64 = readFileSync(resolveProjectPath('assets/icons/favicon.png'), 'base64');
  writeFileSync(htmlPath, readFileSync(htmlPath, 'utf8').replace(/(?<=;base64,)[^"]*/, base64));
}

async function buildIcons(): Promise<void> {
  for (const { fileName, pixelSize, markup, isOpaque = false } of IMAGES) {
    const { size } = await sharp(Buffer.from(createSvg(markup, pixelSize)))
      .flatten(isOpaque)
      .png({ compressionLevel: 9, adaptiveFiltering: true })
      .toFile(resolveProjectPath('assets/icons', fileName));
    console.log(`${fileName}: ${size} bytes`);
  }
  inlineFavicon();
}

void buildIcons();
