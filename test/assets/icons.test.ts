import { expect, test } from '@jest/globals';
import sharp from 'sharp';

import { expo } from '../../app.json';
import { resolveProjectPath } from '../../scripts/assets/projectFiles';

const ADAPTIVE_LAYER_DP = 108;
const ADAPTIVE_SAFE_ZONE_DP = 66;
/** Pixels below this alpha value are shadow or anti-aliasing. */
const MIN_ARTWORK_ALPHA = 128;

/** Returns the diameter of the centred circle that holds the artwork, relative to image width. */
async function measureArtworkDiameter(imagePath: string): Promise<number> {
  const { data, info } = await sharp(resolveProjectPath(imagePath))
    .extractChannel('alpha')
    .raw()
    .toBuffer({ resolveWithObject: true });

  let maxRadius = 0;
  data.forEach((alpha, index) => {
    if (alpha >= MIN_ARTWORK_ALPHA) {
      const x = (index % info.width) - info.width / 2;
      const y = Math.floor(index / info.width) - info.height / 2;
      maxRadius = Math.max(maxRadius, Math.hypot(x, y));
    }
  });
  return (2 * maxRadius) / info.width;
}

test('the app icon is 1024 pixels square with no alpha channel', async () => {
  const metadata = await sharp(resolveProjectPath(expo.icon)).metadata();

  expect(metadata).toMatchObject({ width: 1024, height: 1024, hasAlpha: false });
});

test.each(['foregroundImage', 'monochromeImage'] as const)(
  "the adaptive icon's %s fills Android's safe zone without leaving it",
  async (layer) => {
    const diameter = await measureArtworkDiameter(expo.android.adaptiveIcon[layer]);

    expect(diameter * ADAPTIVE_LAYER_DP).toBeGreaterThan(ADAPTIVE_SAFE_ZONE_DP * 0.8);
    expect(diameter * ADAPTIVE_LAYER_DP).toBeLessThanOrEqual(ADAPTIVE_SAFE_ZONE_DP);
  },
);
