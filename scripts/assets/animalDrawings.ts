import { readFileSync } from 'node:fs';

import { optimize } from 'svgo';

import types from '../../content/types.json';
import { resolveProjectPath } from './projectFiles';

/** Returns the minified SVG markup of each type's `iconAsset`, keyed by type id. */
export function minifyAnimalDrawings(): Record<string, string> {
  return Object.fromEntries(
    types.map(({ id, iconAsset }) => {
      const svg = readFileSync(resolveProjectPath('assets/animals', iconAsset), 'utf8');
      return [id, optimize(svg, { multipass: true, floatPrecision: 2 }).data];
    }),
  );
}
