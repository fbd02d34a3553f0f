import { describe, expect, test } from '@jest/globals';
import { screen, within } from '@testing-library/react-native';

import { buildRecord, buildSession, shippedContent } from '../../dev/sampleRecords';
import { findQualification, getAnimalType, TYPE_IDS } from '../../features/content';
import { listAlternatives } from '../../features/diagnosis';
import { formatCostRange, formatMonthRange } from '../../lib/formats';
import { createMemoryRepository } from '../support/memoryRepository';
import { submitAnswers } from '../support/quizActions';
import { renderApp } from '../support/renderApp';
import { getFocusedLabel } from '../support/screenReader';
import {
  queryCard,
  getButton,
  openStoredResult,
  openTab,
  pressButton,
  pressElement,
} from '../support/userActions';

const quickResult = buildRecord({ mode: 'quick' }).result;
const thoroughResult = buildRecord({ mode: 'thorough' }).result;
const { snapshot } = thoroughResult;
const CHART_NAME = /レーダーチャート/;

/** `contentChanges` replaces whole content files, as an app update does. */
async function renderResult(result, contentChanges = {}) {
  const services = await renderApp({
    repository: createMemoryRepository({ results: [result] }),
    readContent: () => ({ ...shippedContent, ...contentChanges }),
  });
  await openStoredResult(result);
  return services;
}

describe('the type', () => {
  test('is shown with its animal and description', async () => {
    await renderResult(thoroughResult);

    expect(screen.getByRole('heading', { name: snapshot.typeName })).toBeOnTheScreen();
    expect(screen.getByText(`${snapshot.animal}タイプ`)).toBeOnTheScreen();
    expect(screen.getByText(snapshot.description)).toBeOnTheScreen();
  });

  test("takes the screen reader's focus", async () => {
    await renderResult(thoroughResult);

    expect(getFocusedLabel()).toBe(`あなたは${snapshot.animal}タイプ、${snapshot.typeName}`);
  });

  test('is explained by the answers that counted most', async () => {
    const reasons = [{ questionText: '休みの日は？', optionLabels: ['読書', '散歩'] }];

    await renderResult({ ...thoroughResult, snapshot: { ...snapshot, reasons } });

    expect(screen.root).toHaveTextContent(/休みの日は？「読書」「散歩」/);
  });

  test('comes with its strengths and study tip', async () => {
    const { strengths, studyTip } = getAnimalType(shippedContent, quickResult.typeId);

    await renderResult(quickResult);

    for (const text of [...strengths, studyTip]) expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test('names the type that tied with it', async () => {
    await renderResult({ ...thoroughResult, snapshot: { ...snapshot, tiedAnimals: ['フクロウ'] } });

    expect(screen.root).toHaveTextContent(/フクロウタイプも同じ点数でした。/);
  });

  test('has no tie note when it won outright', async () => {
    await renderResult({ ...thoroughResult, snapshot: { ...snapshot, tiedAnimals: [] } });

    expect(screen.queryByText(/同じ点数/)).toBeNull();
  });
});

test('a quick result has no fit, subtype or chart', async () => {
  await renderResult(quickResult);

  expect(screen.getByText('このタイプになった理由')).toBeOnTheScreen();
  expect(screen.queryByText('タイプ適合度')).toBeNull();
  expect(screen.queryByText('サブタイプ')).toBeNull();
  expect(screen.queryByRole('img', { name: CHART_NAME })).toBeNull();
});

describe('a thorough result', () => {
  test('labels the fit as fit to the type, not a chance of passing', async () => {
    await renderResult({ ...thoroughResult, fitPercent: 73 });

    expect(screen.getByText('73%')).toBeOnTheScreen();
    expect(screen.getByText('タイプ適合度')).toBeOnTheScreen();
    expect(screen.getByText(/合格率ではありません/)).toBeOnTheScreen();
  });

  test('shows the subtype', async () => {
    await renderResult(thoroughResult);

    expect(screen.getByText(snapshot.subtypeName)).toBeOnTheScreen();
  });

  describe('with scores that rise in type order', () => {
    const scores = Object.fromEntries(TYPE_IDS.map((typeId, index) => [typeId, index * 150]));
    const rankedAnimals = TYPE_IDS.map((id) => getAnimalType(shippedContent, id).animal).reverse();

    test('describes the chart by its three highest types', async () => {
      await renderResult({ ...thoroughResult, scores });

      expect(screen.getByRole('img', { name: CHART_NAME })).toHaveAccessibleName(
        new RegExp(`上位は${rankedAnimals.slice(0, 3).join('、')}です`),
      );
    });

    test('lists the twelve types by rank on request', async () => {
      await renderResult({ ...thoroughResult, scores });

      await pressButton('順位で見る');

      const rankLabels = screen.getAllByText(/^\d+位 /).map(({ props }) => props.children);
      expect(rankLabels).toEqual(rankedAnimals.map((animal, index) => `${index + 1}位 ${animal}`));
      expect(screen.getAllByText(/^[\d.]+点$/)[0]).toHaveTextContent('16.5点');
    });
  });
});

describe.each([
  ['イチオシ', 'top'],
  ['こちらもおすすめ', 'runnerUp'],
  ['意外と合うかも', 'surprise'],
])('the card %s', (slotLabel, slot) => {
  const qualification = findQualification(shippedContent, quickResult[`${slot}QualId`]);

  test('shows the name, reason, stars, cost and period', async () => {
    await renderResult(quickResult);

    const expectedTexts = [
      qualification.name,
      quickResult.snapshot.suggestions[slot].reason,
      '★'.repeat(qualification.difficulty).padEnd(5, '☆'),
      formatCostRange(qualification.costMinYen, qualification.costMaxYen),
      formatMonthRange(qualification.periodMinMonths, qualification.periodMaxMonths),
    ];
    const card = getButton(slotLabel);
    for (const text of expectedTexts) expect(card).toHaveTextContent(text, { exact: false });
  });

  test('opens its detail', async () => {
    await renderResult(quickResult);

    await pressButton(slotLabel);

    expect(screen.getByRole('heading', { name: qualification.name })).toBeOnTheScreen();
  });
});

test('the surprise card says that it comes from another side of the person', async () => {
  await renderResult(quickResult);

  expect(within(getButton('意外と合うかも')).getByText(/もうひとつの顔/)).toBeOnTheScreen();
});

describe('the alternatives', () => {
  const { typeId, topQualId, runnerUpQualId, surpriseQualId } = quickResult;
  const suggestedIds = [topQualId, runnerUpQualId, surpriseQualId];
  const names = listAlternatives(shippedContent, typeId, suggestedIds).map(({ name }) => name);

  test('start with the first four', async () => {
    await renderResult(quickResult);

    expect(names.filter(queryCard)).toEqual(names.slice(0, 4));
  });

  test('expand to the whole list', async () => {
    await renderResult(quickResult);

    await pressButton(`${names.length}件すべて見る`);

    expect(names.filter(queryCard)).toEqual(names);
  });

  test('open their details', async () => {
    await renderResult(quickResult);

    await pressElement(queryCard(names[0]));

    expect(screen.getByRole('heading', { name: names[0] })).toBeOnTheScreen();
  });
});

describe('the buttons', () => {
  test('Retake opens a new quiz of the same mode', async () => {
    await renderResult(thoroughResult);

    await pressButton('もう一度');

    expect(screen.getByRole('progressbar')).toHaveTextContent('1 / 24');
  });

  test('a retaken quiz adds a result and keeps the old one', async () => {
    const { repository } = await renderResult(quickResult);

    await pressButton('もう一度');
    await submitAnswers(buildRecord({ index: 1 }).session.answers);

    expect(await repository.listResults()).toEqual([expect.anything(), quickResult]);
  });

  test('Retake asks first when a quiz is unfinished', async () => {
    const records = { results: [quickResult], inProgress: buildSession({ index: 1 }) };
    await renderApp({ repository: createMemoryRepository(records) });
    await openStoredResult(quickResult);

    await pressButton('もう一度');

    expect(screen.getByRole('heading', { name: '途中の診断があります' })).toBeOnTheScreen();
  });

  test('Home opens the Diagnose tab', async () => {
    await renderResult(quickResult);

    await pressButton('ホーム');

    expect(getButton('かんたん診断')).toBeOnTheScreen();
  });
});

describe('after a content update', () => {
  const qualifications = shippedContent.qualifications.filter(
    ({ id }) => id !== thoroughResult.topQualId,
  );

  test('a removed qualification keeps its name and reason', async () => {
    await renderResult(thoroughResult, { qualifications });

    const card = within(getButton('イチオシ'));
    expect(card.getByText(snapshot.suggestions.top.name)).toBeOnTheScreen();
    expect(card.getByText(snapshot.suggestions.top.reason)).toBeOnTheScreen();
  });

  test('the card of a removed qualification is disabled and says why', async () => {
    await renderResult(thoroughResult, { qualifications });

    expect(getButton('この資格は、いまは図鑑に載っていません。')).toBeDisabled();
  });

  test('a removed subtype keeps its name', async () => {
    const subtypes = shippedContent.subtypes.filter(({ id }) => id !== thoroughResult.subtypeId);

    await renderResult(thoroughResult, { subtypes });

    expect(screen.getByText(snapshot.subtypeName)).toBeOnTheScreen();
  });

  test('a removed question stays among the reasons', async () => {
    const questions = shippedContent.questions.map((question) => ({
      ...question,
      id: `replaced-${question.id}`,
      text: '新しい質問',
    }));

    await renderResult(thoroughResult, { questions });

    expect(screen.getByText(snapshot.reasons[0].questionText)).toBeOnTheScreen();
  });
});

test('a result that is no longer stored shows the not-found message', async () => {
  const repository = createMemoryRepository({ results: [quickResult] });
  await renderApp({ repository });
  await openTab('履歴');
  await repository.deleteResult(quickResult.id);

  await pressButton(quickResult.snapshot.typeName);

  expect(screen.getByRole('heading', { name: /見つかりませんでした/ })).toBeOnTheScreen();
  expect(getButton('ホーム')).toBeOnTheScreen();
});
