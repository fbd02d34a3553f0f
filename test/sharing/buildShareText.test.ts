import { expect, test } from '@jest/globals';

import appConfig from '../../app.json';
import { buildSession, shippedContent } from '../../dev/sampleRecords';
import { TYPE_IDS } from '../../features/content';
import { createResult } from '../../features/records';
import { buildShareText } from '../../features/sharing/buildShareText';

const EXPECTED_LINK = `https://play.google.com/store/apps/details?id=${appConfig.expo.android.package}`;
const X_LENGTH_LIMIT = 280;
const X_LINK_LENGTH = 23;

const snapshot = {
  animal: 'ビーバー',
  typeName: 'コツコツ職人',
  suggestions: {
    top: { name: '日商簿記3級' },
    runnerUp: { name: 'FP3級' },
    surprise: { name: 'ねこ検定' },
  },
};

/** An upper bound of X's weighted length: every character outside ASCII counts 2. */
function computeWeightedLength(text) {
  const characters = [...text.replace(EXPECTED_LINK, 'x'.repeat(X_LINK_LENGTH))];
  return characters.length + characters.filter((character) => /\P{ASCII}/u.test(character)).length;
}

/** Builds a thorough result from the shipped content, with every option weighted for the pair. */
function buildPairResult(mainTypeId, secondTypeId) {
  const weights = { [mainTypeId]: 3, [secondTypeId]: 1 };
  const questions = shippedContent.questions.map((question) => ({
    ...question,
    options: question.options.map((option) => ({ ...option, weights })),
  }));
  const session = buildSession({ mode: 'thorough', answerCount: 24 });
  return createResult({ ...shippedContent, questions }, session, 'result-id', new Date(0));
}

const pairResults = TYPE_IDS.flatMap((mainTypeId) =>
  TYPE_IDS.filter((typeId) => typeId !== mainTypeId).map((secondTypeId) =>
    buildPairResult(mainTypeId, secondTypeId),
  ),
);

test("a quick result gives the type, the three names and, last, the Android package's link", () => {
  expect(buildShareText({ snapshot, fitPercent: null })).toBe(
    `私はビーバータイプの「コツコツ職人」。イチオシ：日商簿記3級 / こちらもおすすめ：FP3級 / 意外と合うかも：ねこ検定 ${EXPECTED_LINK}`,
  );
});

test.each([0, 82])('a thorough result adds its fit of %i%%', (fitPercent) => {
  expect(buildShareText({ snapshot, fitPercent })).toBe(
    `私はビーバータイプの「コツコツ職人」（適合度${fitPercent}%）。イチオシ：日商簿記3級 / こちらもおすすめ：FP3級 / 意外と合うかも：ねこ検定 ${EXPECTED_LINK}`,
  );
});

test('the weighted length counts ASCII as 1, Japanese as 2 and the link as 23', () => {
  expect(computeWeightedLength(`FP3級 ${EXPECTED_LINK}`)).toBe(3 + 2 + 1 + 23);
});

test('the pair results cover 132 subtypes, each at a fit of 100%', () => {
  expect(new Set(pairResults.map(({ subtypeId }) => subtypeId)).size).toBe(132);
  expect(new Set(pairResults.map(({ fitPercent }) => fitPercent))).toEqual(new Set([100]));
});

test("the text of every pair fits X's limit", () => {
  const oversizedTexts = pairResults
    .map(buildShareText)
    .filter((text) => computeWeightedLength(text) > X_LENGTH_LIMIT);

  expect(oversizedTexts).toEqual([]);
});
