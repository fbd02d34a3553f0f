import { readBundledContent, TYPE_IDS } from '../../features/content';
import { QUIZ_MODES, validateContent } from '../../features/diagnosis';
import { evaluateTargets } from './evaluateTargets';
import { formatTable } from './formatTable';
import { measureQuality } from './measureQuality';
import { parseSeed } from './parseSeed';

const PERSON_COUNT_PER_TYPE = 5_000;

const seed = parseSeed(process.argv.slice(2));
const content = validateContent(readBundledContent());
const personCount = (PERSON_COUNT_PER_TYPE * TYPE_IDS.length).toLocaleString('en-US');
console.log(
  `Seed ${seed}: ${personCount} clear and ${personCount} random simulated people per mode`,
);

for (const mode of QUIZ_MODES) {
  const metrics = measureQuality(content, mode, {
    seed,
    personCountPerType: PERSON_COUNT_PER_TYPE,
  });
  const results = evaluateTargets(metrics, mode);
  console.log(`\n${formatTable(`Mode: ${mode}`, results)}`);
  if (results.some(({ isMet }) => !isMet)) {
    process.exitCode = 1;
  }
}
