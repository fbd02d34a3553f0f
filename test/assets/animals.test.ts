import bundledDrawings from '../../assets/animals.json';
import { minifyAnimalDrawings } from '../../scripts/assets/animalDrawings';

test('assets/animals.json is up to date with the SVG files', () => {
  expect(bundledDrawings).toEqual(minifyAnimalDrawings());
});
