import { readFileSync } from 'node:fs';

import { describe, expect, test } from '@jest/globals';

import { shippedContent as content } from '../../dev/sampleRecords';
import { CATEGORIES, findQualification } from '../../features/content';
import { resolveProjectPath } from '../../scripts/assets/projectFiles';

/** The highest study-hours midpoint of each difficulty, from 1 to 5. */
const MAX_HOURS_BY_DIFFICULTY = [30, 100, 250, 600, Infinity];
const STUDY_HOURS_PER_MONTH = 40;

const { qualifications } = content;
const researchRecords = CATEGORIES.flatMap((category) => readCategoryFile('research', category));
const entries = qualifications.map((qualification) => ({
  ...researchRecords.find(({ id }) => id === qualification.id),
  ...qualification,
}));

function readCategoryFile(directory, category) {
  const filePath = resolveProjectPath(directory, 'qualifications', `${category}.json`);
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function listInvalidIds(isValid) {
  return entries.filter((entry) => !isValid(entry)).map(({ id }) => id);
}

function computeDifficulty({ studyHoursMin, studyHoursMax }) {
  const midpointHours = (studyHoursMin + studyHoursMax) / 2;
  return MAX_HOURS_BY_DIFFICULTY.findIndex((maxHours) => midpointHours <= maxHours) + 1;
}

function computeMonths(studyHours, courseMonths) {
  return Math.max(Math.ceil(studyHours / STUDY_HOURS_PER_MONTH), courseMonths);
}

describe('coverage', () => {
  test('the catalogue has at least 120 qualifications', () => {
    expect(qualifications.length).toBeGreaterThanOrEqual(120);
  });

  test.each(CATEGORIES)('category %s has at least 8 qualifications', (category) => {
    const members = qualifications.filter((qualification) => qualification.category === category);

    expect(members.length).toBeGreaterThanOrEqual(8);
  });

  test.each(CATEGORIES)('%s.json holds only its own category', (category) => {
    const categories = readCategoryFile('content', category).map((entry) => entry.category);

    expect(new Set(categories)).toEqual(new Set([category]));
  });

  test('all five difficulties occur', () => {
    const difficulties = qualifications.map(({ difficulty }) => difficulty);

    expect(new Set(difficulties)).toEqual(new Set([1, 2, 3, 4, 5]));
  });

  test('no discontinued exam is listed', () => {
    const discontinuedNames =
      /診療報酬請求事務|ホームヘルパー|^P検|ディジタル技術検定|江戸文化歴史検定|時刻表検定|BATIC|夜景鑑賞士/;

    expect(listInvalidIds(({ name }) => !discontinuedNames.test(name))).toEqual([]);
  });
});

describe('text', () => {
  test.each(['name', 'overview', 'suitsText', 'firstStep'])('every %s is unique', (field) => {
    const values = qualifications.map((qualification) => qualification[field]);

    expect(values.filter((value, index) => values.indexOf(value) !== index)).toEqual([]);
  });

  test('every reading is in hiragana', () => {
    expect(listInvalidIds(({ reading }) => /^[ぁ-ゖー]+$/.test(reading))).toEqual([]);
  });

  test('name includes the grade of formalName', () => {
    expect(
      listInvalidIds(({ name, formalName }) =>
        name.includes(formalName.match(/準?\d級/)?.[0] ?? ''),
      ),
    ).toEqual([]);
  });

  test('a pause is stated in the notice', () => {
    expect(listInvalidIds(({ isPaused, notice }) => !isPaused || notice?.includes('休止'))).toEqual(
      [],
    );
  });

  test('an age limit is stated in the entry condition', () => {
    expect(
      listInvalidIds(
        ({ minimumAge, entryCondition }) =>
          minimumAge === null || entryCondition.includes(`${minimumAge}歳`),
      ),
    ).toEqual([]);
  });

  test('an open exam that requires finished schooling has an age limit', () => {
    expect(
      listInvalidIds(
        ({ entry, minimumAge, entryCondition }) =>
          entry !== 'open' || minimumAge !== null || !/卒業|義務教育/.test(entryCondition),
      ),
    ).toEqual([]);
  });

  test('a required course is stated in the entry condition', () => {
    expect(
      listInvalidIds(
        ({ entry, entryCondition }) =>
          entry !== 'course' || /講|研修|教習|セミナー/.test(entryCondition),
      ),
    ).toEqual([]);
  });

  test('a title registration fee is mentioned in the notice', () => {
    expect(
      listInvalidIds(
        ({ titleRegistrationYen, notice }) =>
          titleRegistrationYen === 0 || /登録|免状|免許/.test(notice),
      ),
    ).toEqual([]);
  });
});

describe('stepping stones', () => {
  const pairs = qualifications
    .filter(({ steppingStoneId }) => steppingStoneId !== null)
    .map(({ id, difficulty, steppingStoneId }) => ({
      id,
      difficulty,
      steppingStone: findQualification(content, steppingStoneId),
    }));

  test('a stepping stone is another qualification in the catalogue', () => {
    expect(
      pairs.filter(({ id, steppingStone }) => !steppingStone || steppingStone.id === id),
    ).toEqual([]);
  });

  test('a stepping stone is no harder than the qualification it leads to', () => {
    expect(
      pairs.filter(({ difficulty, steppingStone }) => steppingStone?.difficulty > difficulty),
    ).toEqual([]);
  });
});

describe('research', () => {
  test('qualifications and research records correspond one to one', () => {
    expect(researchRecords.map(({ id }) => id).sort()).toEqual(
      qualifications.map(({ id }) => id).sort(),
    );
  });

  test('every qualification has a source', () => {
    expect(listInvalidIds(({ sources }) => sources.length > 0)).toEqual([]);
  });

  test('feeBasis "two" has at least two distinct sources', () => {
    expect(
      listInvalidIds(({ feeBasis, sources }) => feeBasis !== 'two' || new Set(sources).size >= 2),
    ).toEqual([]);
  });

  test('every cost has a costNote', () => {
    expect(listInvalidIds(({ costNote }) => costNote.length > 0)).toEqual([]);
  });

  test('study hours are marked as sourced or model-labelled', () => {
    expect(
      listInvalidIds(({ studyHoursBasis }) =>
        ['source', 'model-labelled'].includes(studyHoursBasis),
      ),
    ).toEqual([]);
  });

  test('difficulty follows from the midpoint of the study hours', () => {
    expect(listInvalidIds((entry) => entry.difficulty === computeDifficulty(entry))).toEqual([]);
  });

  test.each([
    ['periodMinMonths', 'studyHoursMin'],
    ['periodMaxMonths', 'studyHoursMax'],
  ])('%s follows from %s and courseMonths', (monthsField, hoursField) => {
    expect(
      listInvalidIds(
        (entry) => entry[monthsField] === computeMonths(entry[hoursField], entry.courseMonths),
      ),
    ).toEqual([]);
  });
});
