import { readFileSync } from 'node:fs';

import { describe, expect, test } from '@jest/globals';

import { shippedContent as content } from '../../dev/sampleRecords';
import {
  findQualification,
  getSuggestionMap,
  isOpenToBeginners,
  listMatchingTypes,
  listSuggestedIds,
  TYPE_IDS,
} from '../../features/content';
import { listAlternatives, selectSuggestions } from '../../features/diagnosis/suggestions';
import { resolveProjectPath } from '../../scripts/assets/projectFiles';

const firstIds = content.suggestions.flatMap(({ topIds, runnerUpIds, surpriseIds }) => [
  topIds[0],
  runnerUpIds[0],
  surpriseIds[0],
]);

function readTitleRegistrationYen({ id, category }) {
  const filePath = resolveProjectPath('research/qualifications', `${category}.json`);
  const records = JSON.parse(readFileSync(filePath, 'utf8'));
  return records.find((record) => record.id === id).titleRegistrationYen;
}

describe.each(TYPE_IDS)('%s', (typeId) => {
  const suggestedIds = listSuggestedIds(content, typeId);
  const { topIds, runnerUpIds, surpriseIds, reasons } = getSuggestionMap(content, typeId);

  test('lists at least 9 qualifications', () => {
    expect(suggestedIds.length).toBeGreaterThanOrEqual(9);
  });

  test('lists no qualification twice', () => {
    expect([...topIds, ...runnerUpIds, ...surpriseIds]).toEqual(suggestedIds);
  });

  test('lists only ids that exist in the catalogue', () => {
    expect(suggestedIds.filter((id) => !findQualification(content, id))).toEqual([]);
  });

  test('has a reason for exactly the listed ids', () => {
    expect(new Set(Object.keys(reasons))).toEqual(new Set(suggestedIds));
  });

  test('has a top pick of at most ¥20,000, title registration included', () => {
    const topPick = findQualification(content, topIds[0]);

    expect(topPick.costMinYen + readTitleRegistrationYen(topPick)).toBeLessThanOrEqual(20_000);
  });

  test('has an alternative for a beginner beyond the first suggestions', () => {
    expect(listAlternatives(content, typeId, firstIds)).not.toEqual([]);
  });
});

test('every qualification is listed by some type', () => {
  const ids = content.qualifications.map(({ id }) => id);

  expect(ids.filter((id) => listMatchingTypes(content, id).length === 0)).toEqual([]);
});

test('the first suggestions are 36 different qualifications', () => {
  expect(new Set(firstIds).size).toBe(36);
});

test.each(['日商簿記', 'FP', '温泉ソムリエ', 'ねこ検定'])(
  '%s is among the first suggestions',
  (name) => {
    const firstNames = firstIds.map((id) => findQualification(content, id).name);

    expect(firstNames).toContainEqual(expect.stringContaining(name));
  },
);

test('no first suggestion is restricted, limited to age 20 and over, or paused', () => {
  expect(firstIds.filter((id) => !isOpenToBeginners(findQualification(content, id)))).toEqual([]);
});

test('the surprise and the top pick differ in category for at least 85% of type pairs', () => {
  const selections = TYPE_IDS.flatMap((mainTypeId) =>
    TYPE_IDS.filter((typeId) => typeId !== mainTypeId).map((secondTypeId) =>
      selectSuggestions(content, mainTypeId, secondTypeId),
    ),
  );

  const crossCategorySelections = selections.filter(
    ({ top, surprise }) => top.qualification.category !== surprise.qualification.category,
  );

  expect(crossCategorySelections.length / selections.length).toBeGreaterThanOrEqual(0.85);
});
