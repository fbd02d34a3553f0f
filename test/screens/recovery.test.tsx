import { afterEach, beforeEach, describe, expect, jest, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

import { createFaultyStorage } from '../../dev/faultyStorage';
import { createMemoryStorage } from '../../dev/memoryStorage';
import { buildRecord, buildSession, buildStorageEntries } from '../../dev/sampleRecords';
import { SCENARIOS } from '../../dev/scenarios';
import { createRepository } from '../../features/records';
import { SESSIONS_KEY } from '../../features/records/storageKeys';
import { getQuestionPosition, submitAnswers } from '../support/quizActions';
import { renderApp } from '../support/renderApp';
import { getFocusedLabel, isAnnounced } from '../support/screenReader';
import { advanceTime, getButton, openTab, pressButton, pressElement } from '../support/userActions';

const RETRY_LABEL = 'もう一度ためす';
const RESET_LABEL = 'アプリのデータを初期化';
const READ_ERROR_TITLE = /保存したデータを\s読み込めませんでした/;
const WRITE_ERROR_TITLE = '保存できませんでした';
const DAMAGED_ERROR_TITLE = /読めない部分があります/;
const ROW_DELETE_LABEL = /」を削除$/;

const storedRecord = buildRecord({ index: 1 });
const { answers } = buildRecord().session;

async function createStorage(inProgress) {
  return createFaultyStorage(
    createMemoryStorage(await buildStorageEntries([storedRecord], inProgress)),
  );
}

function renderWithStorage(storage) {
  return renderApp({ repository: createRepository(storage) });
}

describe('at launch', () => {
  test.each([
    ['Failing reads', READ_ERROR_TITLE],
    ['Unknown schema version', /開けませんでした/],
    ['Failing migration', /引き継ぎが\s終わりませんでした/],
  ])('"%s" shows its error, with retry first and reset last', async (scenarioName, title) => {
    await renderApp(await SCENARIOS[scenarioName]());

    const buttons = screen.getAllByRole('button');
    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
    expect(buttons[0]).toHaveAccessibleName(RETRY_LABEL);
    expect(buttons.at(-1)).toHaveAccessibleName(RESET_LABEL);
  });

  test("an error takes the screen reader's focus", async () => {
    await renderApp(await SCENARIOS['Failing reads']());

    expect(getFocusedLabel()).toMatch(READ_ERROR_TITLE);
  });

  test('a retry after a failed read restores the unfinished quiz', async () => {
    const storage = await createStorage(buildSession({ answerCount: 3 }));
    storage.injectFault();
    await renderWithStorage(storage);

    storage.clearFault();
    await pressButton(RETRY_LABEL);

    expect(getButton('続きから再開')).toHaveTextContent(/4 \/ 8/);
  });

  test('discarding a damaged session keeps every result', async () => {
    const { repository } = await renderApp(await SCENARIOS['Damaged session']());

    await pressButton('途中の診断だけ削除');
    await pressButton('削除する');

    expect(getButton('かんたん診断')).toBeEnabled();
    expect(await repository.listResults()).toHaveLength(5);
  });

  test('a slow read shows and announces the loading state', async () => {
    await renderApp(await SCENARIOS['Slow storage']());

    expect(isAnnounced('読み込んでいます…')).toBe(true);
  });

  test('Home replaces the loading state when a slow read ends', async () => {
    await renderApp(await SCENARIOS['Slow storage']());

    await advanceTime(60_000);

    expect(getButton('かんたん診断')).toBeOnTheScreen();
    expect(screen.queryByText('読み込んでいます…')).toBeNull();
  });
});

describe('resetting damaged data', () => {
  const FOREIGN_ENTRIES = { 'another-app/settings': '{}' };
  const DAMAGED_ENTRIES = { ...FOREIGN_ENTRIES, [SESSIONS_KEY]: '{"inProgress":' };

  async function confirmReset() {
    await pressButton(RESET_LABEL);
    await pressButton('初期化する');
  }

  test('cancelling the confirmation changes nothing', async () => {
    const storage = createMemoryStorage(DAMAGED_ENTRIES);
    await renderWithStorage(storage);

    await pressButton(RESET_LABEL);
    await pressButton('キャンセル');

    expect(screen.getByRole('heading', { name: DAMAGED_ERROR_TITLE })).toBeOnTheScreen();
    expect(storage.dumpEntries()).toEqual(DAMAGED_ENTRIES);
  });

  test("confirming clears only the app's keys and opens Home", async () => {
    const storage = createMemoryStorage(DAMAGED_ENTRIES);
    await renderWithStorage(storage);

    await confirmReset();

    expect(storage.dumpEntries()).toEqual(FOREIGN_ENTRIES);
    expect(getButton('かんたん診断')).toBeEnabled();
  });

  test('removes the temporary file', async () => {
    const { sharing } = await renderWithStorage(createMemoryStorage(DAMAGED_ENTRIES));

    await confirmReset();

    expect(sharing.deleteTemporaryFile).toHaveBeenCalledTimes(1);
  });

  test('a failed reset is reported', async () => {
    const storage = createFaultyStorage(createMemoryStorage(DAMAGED_ENTRIES));
    storage.injectFault({ methods: ['multiRemove'] });
    await renderWithStorage(storage);

    await confirmReset();

    expect(isAnnounced('初期化できませんでした')).toBe(true);
  });
});

describe('a refused write in a quiz', () => {
  /** Submits the answer at `answerIndex` while writes fail, then lets writes succeed again. */
  async function submitRefusedAnswer(answerIndex) {
    const storage = await createStorage(buildSession({ answerCount: answerIndex }));
    const services = await renderWithStorage(storage);
    await pressButton('続きから再開');
    storage.injectFault({ methods: ['setItem'] });
    await submitAnswers([answers[answerIndex]]);
    storage.clearFault();
    return services;
  }

  test('a retry keeps the answer and advances', async () => {
    const { repository } = await submitRefusedAnswer(0);

    await pressButton(RETRY_LABEL);

    expect((await repository.getInProgress()).answers).toEqual([answers[0]]);
    expect(getQuestionPosition()).toBe(2);
  });

  test('on the last answer shows the error and not "Saved"', async () => {
    await submitRefusedAnswer(answers.length - 1);

    expect(screen.getByRole('heading', { name: WRITE_ERROR_TITLE })).toBeOnTheScreen();
    expect(screen.queryByText('保存しました')).toBeNull();
  });

  test('a retry of the last answer saves and opens the result', async () => {
    await submitRefusedAnswer(answers.length - 1);

    await pressButton(RETRY_LABEL);

    expect(screen.getByText(buildRecord().result.snapshot.description)).toBeOnTheScreen();
    expect(screen.getByText('保存しました')).toBeOnTheScreen();
  });

  test('the answer survives a visit to History to free space', async () => {
    await submitRefusedAnswer(0);

    await pressButton('履歴を整理する');
    await pressButton(ROW_DELETE_LABEL);
    await pressButton('削除する');
    await openTab('診断');
    await pressButton('続きから再開');

    expect(getQuestionPosition()).toBe(2);
  });

  test('a reset opens Home with no unfinished quiz', async () => {
    await submitRefusedAnswer(0);

    await pressButton(RESET_LABEL);
    await pressButton('初期化する');

    expect(getButton('かんたん診断')).toBeOnTheScreen();
    expect(screen.queryByText('続きから再開')).toBeNull();
  });
});

describe('in History', () => {
  test('a retry after a failed read shows the list', async () => {
    const storage = await createStorage();
    await renderWithStorage(storage);
    storage.injectFault({ failureCount: 1 });
    await openTab('履歴');

    await pressButton(RETRY_LABEL);

    expect(getButton(storedRecord.result.snapshot.typeName)).toBeOnTheScreen();
  });

  test('a retry after a failed read of one result shows it', async () => {
    const { typeName, description } = storedRecord.result.snapshot;
    const storage = await createStorage();
    await renderWithStorage(storage);
    await openTab('履歴');
    storage.injectFault({ failureCount: 1 });
    await pressButton(typeName);

    await pressButton(RETRY_LABEL);

    expect(screen.getByText(description)).toBeOnTheScreen();
  });

  async function requestRefusedDelete() {
    const storage = await createStorage();
    await renderWithStorage(storage);
    await openTab('履歴');
    storage.injectFault({ methods: ['multiRemove'], failureCount: 2 });
    await pressButton(ROW_DELETE_LABEL);
    await pressButton('削除する');
  }

  test('a refused delete is reported as a failed delete', async () => {
    await requestRefusedDelete();

    expect(screen.getByRole('heading', { name: '削除できませんでした' })).toBeOnTheScreen();
  });

  test('a retry after a refused delete completes it', async () => {
    await requestRefusedDelete();

    await pressButton(RETRY_LABEL);

    expect(screen.getByText('まだ結果がありません')).toBeOnTheScreen();
  });

  test('with one of five results damaged, the other four can be listed', async () => {
    await renderApp(await SCENARIOS['Damaged result']());
    await openTab('履歴');

    await pressButton('読める結果だけ表示する');

    expect(screen.getAllByRole('button', { name: ROW_DELETE_LABEL })).toHaveLength(4);
  });
});

describe('with broken content', () => {
  let consoleWarn;

  beforeEach(async () => {
    consoleWarn = jest.spyOn(console, 'warn').mockImplementation(() => {});
    await renderApp(await SCENARIOS['Broken content']());
  });

  afterEach(() => {
    consoleWarn.mockRestore();
  });

  test.each(['診断', '資格図鑑'])('the tab %s asks for a reinstall', async (label) => {
    await openTab(label);

    expect(screen.getByText('アプリを再インストールしてください。')).toBeOnTheScreen();
  });

  test('both quizzes are disabled', () => {
    expect(getButton('かんたん診断')).toBeDisabled();
    expect(getButton('じっくり診断')).toBeDisabled();
  });

  test('a stored result still opens, with Retake disabled', async () => {
    await openTab('履歴');

    await pressElement(screen.getAllByRole('button', { name: 'じっくり' })[0]);

    expect(getButton('もう一度')).toBeDisabled();
  });

  test('the suggestions of a stored result are not reported as removed', async () => {
    await openTab('履歴');

    await pressElement(screen.getAllByRole('button', { name: 'じっくり' })[0]);

    expect(screen.getByText('イチオシ')).toBeOnTheScreen();
    expect(screen.queryByText(/図鑑に載っていません/)).toBeNull();
  });
});

describe('a render error', () => {
  beforeEach(async () => {
    await renderApp(await SCENARIOS['Render error in History']());
    await openTab('履歴');
    // React logs the error that the boundary caught.
    console.error.mockClear();
  });

  test('shows a friendly screen', () => {
    expect(screen.getByRole('heading', { name: /表示できませんでした/ })).toBeOnTheScreen();
  });

  test('a retry opens Home', async () => {
    await pressButton(RETRY_LABEL);

    expect(getButton('かんたん診断')).toBeOnTheScreen();
  });
});
