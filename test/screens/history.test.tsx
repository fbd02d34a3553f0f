import { describe, expect, jest, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';

import { buildRecord, buildRecords, buildSession } from '../../dev/sampleRecords';
import { HISTORY_PAGE_SIZE } from '../../features/history/historyStore';
import { createMemoryRepository } from '../support/memoryRepository';
import { submitAnswers } from '../support/quizActions';
import { renderApp } from '../support/renderApp';
import { getButton, openTab, pressButton, waitForPressLock } from '../support/userActions';

const OLDER_DATE_TIME = '2027年1月5日 8:03';
const NEWER_DATE_TIME = '2027年1月6日 21:30';
const olderResult = {
  ...buildRecord({ index: 0, mode: 'quick' }).result,
  createdAt: new Date(2027, 0, 5, 8, 3).toISOString(),
};
const newerResult = {
  ...buildRecord({ index: 1, mode: 'thorough' }).result,
  createdAt: new Date(2027, 0, 6, 21, 30).toISOString(),
};
const DELETE_OLDER_LABEL = `${OLDER_DATE_TIME}の「${olderResult.snapshot.typeName}」を削除`;

async function renderHistory(records = {}) {
  const repository = createMemoryRepository({ results: [olderResult, newerResult], ...records });
  const services = await renderApp({ repository });
  await openTab('履歴');
  return services;
}

function listRowDateTimes() {
  return screen.queryAllByText(/^\d+年\d+月\d+日 \d+:\d+$/).map(({ props }) => props.children);
}

describe('with no results', () => {
  test('shows the empty state without Clear all', async () => {
    await renderHistory({ results: [] });

    expect(screen.getByRole('heading', { name: 'まだ結果がありません' })).toBeOnTheScreen();
    expect(screen.queryByText('すべて削除')).toBeNull();
  });

  test('the button of the empty state opens Home', async () => {
    await renderHistory({ results: [] });

    await pressButton('診断をはじめる');

    expect(getButton('かんたん診断')).toBeOnTheScreen();
  });
});

describe('the list', () => {
  test('is ordered newest first', async () => {
    await renderHistory();

    expect(listRowDateTimes()).toEqual([NEWER_DATE_TIME, OLDER_DATE_TIME]);
  });

  test.each([
    ['かんたん', OLDER_DATE_TIME, olderResult],
    ['じっくり', NEWER_DATE_TIME, newerResult],
  ])('shows the type, local time and badge %s in a row', async (badge, dateTime, { snapshot }) => {
    await renderHistory();

    expect(getButton(dateTime)).toHaveTextContent(`${snapshot.typeName}${dateTime}${badge}`);
  });

  test('gains a result that was saved after the tab first opened', async () => {
    await renderHistory();
    await openTab('診断');
    await pressButton('かんたん診断');
    await submitAnswers(buildRecord().session.answers);
    await pressButton('ホーム');

    await openTab('履歴');

    expect(listRowDateTimes()).toHaveLength(3);
  });

  test('requests the next page at its end', async () => {
    const results = buildRecords(HISTORY_PAGE_SIZE + 1).map(({ result }) => result);
    const { repository } = await renderHistory({ results });
    const listResults = jest.spyOn(repository, 'listResults');

    fireEvent(getButton(listRowDateTimes()[0]), 'endReached');
    await waitForPressLock();

    expect(listResults).toHaveBeenCalledWith(
      expect.objectContaining({ olderThan: results[HISTORY_PAGE_SIZE - 1] }),
    );
  });
});

describe('pressing a row', () => {
  test('opens its result', async () => {
    await renderHistory();

    await pressButton(NEWER_DATE_TIME);

    expect(screen.getByText(newerResult.snapshot.subtypeName)).toBeOnTheScreen();
  });

  test('does not save again or say "Saved"', async () => {
    const { repository } = await renderHistory();
    const saveResult = jest.spyOn(repository, 'saveResult');

    await pressButton(OLDER_DATE_TIME);

    expect(saveResult).not.toHaveBeenCalled();
    expect(screen.queryByText('保存しました')).toBeNull();
  });
});

describe('deleting a result', () => {
  test('confirming removes it from the list and from storage', async () => {
    const { repository } = await renderHistory();

    await pressButton(DELETE_OLDER_LABEL);
    await pressButton('削除する');

    expect(listRowDateTimes()).toEqual([NEWER_DATE_TIME]);
    expect(await repository.listResults()).toEqual([newerResult]);
  });

  test('cancelling keeps it', async () => {
    const { repository } = await renderHistory();

    await pressButton(DELETE_OLDER_LABEL);
    await pressButton('キャンセル');

    expect(await repository.listResults()).toEqual([newerResult, olderResult]);
  });

  test('removes the temporary file', async () => {
    const { sharing } = await renderHistory();

    await pressButton(DELETE_OLDER_LABEL);
    await pressButton('削除する');

    expect(sharing.deleteTemporaryFile).toHaveBeenCalledTimes(1);
  });

  test('the button behind a closed row is hidden from screen readers', async () => {
    await renderHistory();

    expect(screen.queryByRole('button', { name: '削除' })).toBeNull();
  });

  test('the button behind a swiped row asks first', async () => {
    await renderHistory();
    fireEvent(getButton(OLDER_DATE_TIME), 'swipeableWillOpen');
    await waitForPressLock();

    await pressButton('削除');

    expect(screen.getByRole('heading', { name: 'この結果を削除しますか？' })).toBeOnTheScreen();
  });
});

describe('Clear all', () => {
  async function confirmClearAll() {
    await pressButton('すべて削除');
    await pressButton('すべて削除する');
  }

  test('says that an unfinished quiz is deleted too', async () => {
    await renderHistory();

    await pressButton('すべて削除');

    expect(screen.getByText(/途中の診断も削除されます/)).toBeOnTheScreen();
  });

  test('cancelling keeps the results', async () => {
    const { repository } = await renderHistory();

    await pressButton('すべて削除');
    await pressButton('キャンセル');

    expect(await repository.listResults()).toEqual([newerResult, olderResult]);
  });

  test('confirming empties the list and storage', async () => {
    const { repository } = await renderHistory();

    await confirmClearAll();

    expect(screen.getByText('まだ結果がありません')).toBeOnTheScreen();
    expect(await repository.listResults()).toEqual([]);
  });

  test('removes the resume banner from Home', async () => {
    await renderHistory({ inProgress: buildSession({ index: 2, answerCount: 3 }) });

    await confirmClearAll();
    await openTab('診断');

    expect(screen.queryByText('続きから再開')).toBeNull();
  });

  test('removes the temporary file', async () => {
    const { sharing } = await renderHistory();

    await confirmClearAll();

    expect(sharing.deleteTemporaryFile).toHaveBeenCalledTimes(1);
  });
});
