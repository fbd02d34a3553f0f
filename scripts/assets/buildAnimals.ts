/** Writes assets/animals.json, which puts the drawings in the bundle so that none is fetched. */
import { writeFileSync } from 'node:fs';

import { minifyAnimalDrawings } from './animalDrawings';
import { resolveProjectPath } from './projectFiles';

writeFileSync(
  resolveProjectPath('assets/animals.json'),
  `${JSON.stringify(minifyAnimalDrawings(), null, 2)}\n`,
);
