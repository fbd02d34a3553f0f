import { describe, expect, jest, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { buildRecord, buildSession, shippedContent } from '../../dev/sampleRecords';
import { selectQuestions } from '../../features/diagnosis';
import { createMemoryRepository } from '../support/memoryRepository';
import { getQuestionPosition, getTag, pressTags, submitAnswers } from '../support/quizActions';
import { renderApp } from '../support/renderApp';
import { getFocusedLabel, isAnnounced } from '../support/screenReader';
import {
  advanceTime,
  DOUBLE_TAP_INTERVAL_MS,
  getButton,
  pressButton,
  pressHardwareBack,
  waitForPressLock,
} from '../support/userActions';

const questions = selectQuestions(shippedContent.questions, 'quick');
const [firstQuestion] = questions;
const [firstOption] = firstQuestion.options;
const tagQuestionIndex = questions.findIndex(({ kind }) => kind === 'tags');
const tags = questions[tagQuestionIndex].options;

function renderUnfinishedQuiz(answerCount) {
  const inProgress = buildSession({ answerCount });
  return renderApp({ repository: createMemoryRepository({ inProgress }) });
}

async function resumeQuiz(answerCount) {
  const services = await renderUnfinishedQuiz(answerCount);
  await pressButton('続きから再開');
  return services;
}

describe('Home', () => {
  test.each([
    ['かんたん診断', /約1分・8問/],
    ['じっくり診断', /約3分・24問/],
  ])('offers %s with its length', async (modeName, length) => {
    await renderApp();

    expect(getButton(modeName)).toHaveTextContent(length);
  });

  test('has no resume banner on a fresh install', async () => {
    await renderApp();

    expect(screen.queryByText('続きから再開')).toBeNull();
  });

  test('shows the mode and position of an unfinished quiz', async () => {
    await renderUnfinishedQuiz(3);

    expect(getButton('続きから再開')).toHaveTextContent(/かんたん診断.*4 \/ 8/);
  });

  test.each([
    ['かんたん診断', '1 / 8'],
    ['じっくり診断', '1 / 24'],
  ])('%s opens at question %s', async (modeName, progress) => {
    await renderApp();

    await pressButton(modeName);

    expect(screen.getByRole('progressbar')).toHaveTextContent(progress);
  });
});

describe('starting over an unfinished quiz', () => {
  test('asks first', async () => {
    await renderUnfinishedQuiz(3);

    await pressButton('じっくり診断');

    expect(screen.getByRole('heading', { name: '途中の診断があります' })).toBeOnTheScreen();
  });

  test('cancelling keeps the unfinished session', async () => {
    const { repository } = await renderUnfinishedQuiz(3);

    await pressButton('じっくり診断');
    await pressButton('キャンセル');

    expect(await repository.getInProgress()).toEqual(buildSession({ answerCount: 3 }));
  });

  test('confirming opens the new quiz', async () => {
    await renderUnfinishedQuiz(3);

    await pressButton('じっくり診断');
    await pressButton('新しくはじめる');

    expect(screen.getByRole('progressbar')).toHaveTextContent('1 / 24');
  });
});

describe('a binary question', () => {
  test('an answer opens the next question', async () => {
    await resumeQuiz(0);

    await pressButton(firstOption.label);

    expect(screen.getByText(questions[1].text)).toBeOnTheScreen();
  });

  test('an answer plays one haptic tick', async () => {
    const { playHapticTick } = await resumeQuiz(0);

    await pressButton(firstOption.label);

    expect(playHapticTick).toHaveBeenCalledTimes(1);
  });
});

describe('a tag question', () => {
  test('Next is disabled with no tag selected', async () => {
    await resumeQuiz(tagQuestionIndex);

    expect(getButton('次へ')).toBeDisabled();
  });

  test.each([1, 3])('Next is enabled with %i selected', async (tagCount) => {
    await resumeQuiz(tagQuestionIndex);

    await pressTags(tags.slice(0, tagCount));

    expect(getButton('次へ')).toBeEnabled();
  });

  test('a fourth tag is refused with a hint', async () => {
    await resumeQuiz(tagQuestionIndex);

    await pressTags(tags.slice(0, 4));

    expect(getTag(tags[3].label)).not.toBeChecked();
    expect(screen.getByText('選べるのは3個までです')).toBeOnTheScreen();
  });

  test('a second press deselects a tag', async () => {
    await resumeQuiz(tagQuestionIndex);

    await pressTags([tags[0], tags[1], tags[0]]);

    expect(screen.getByRole('checkbox', { checked: true })).toHaveAccessibleName(tags[1].label);
  });

  test('an answer plays no haptic tick', async () => {
    const { playHapticTick } = await resumeQuiz(tagQuestionIndex);

    await pressTags([tags[0]]);
    await pressButton('次へ');

    expect(playHapticTick).not.toHaveBeenCalled();
  });
});

describe('a double tap', () => {
  test('on a mode card does not answer the first question', async () => {
    await renderApp();

    fireEvent.press(getButton('かんたん診断'));
    await advanceTime(DOUBLE_TAP_INTERVAL_MS);
    await pressButton(firstOption.label);

    expect(getQuestionPosition()).toBe(1);
  });

  test('on an option does not answer the next question', async () => {
    const index = questions.findIndex(
      ({ kind }, candidateIndex) =>
        kind === 'binary' && questions[candidateIndex + 1]?.kind === 'binary',
    );
    const { repository } = await resumeQuiz(index);

    fireEvent.press(getButton(questions[index].options[0].label));
    await advanceTime(DOUBLE_TAP_INTERVAL_MS);
    await pressButton(questions[index + 1].options[0].label);

    expect((await repository.getInProgress()).answers).toHaveLength(index + 1);
  });

  test('on the last answer saves one result', async () => {
    const { repository } = await resumeQuiz(questions.length);
    const { kind, options } = questions.at(-1);
    const submitButton = getButton(kind === 'binary' ? options[0].label : '次へ');

    fireEvent.press(submitButton);
    fireEvent.press(submitButton);
    await waitForPressLock();

    expect(await repository.listResults()).toHaveLength(1);
  });
});

/** Emits the event that react-native-screens sends after it cancels a prevented back swipe. */
async function swipeBack() {
  fireEvent(screen.getByRole('progressbar'), 'nativeDismissCancelled', {
    nativeEvent: { dismissCount: 1 },
  });
  await waitForPressLock();
}

describe.each([
  ['the Back button', () => pressButton('戻る')],
  Platform.select({
    android: ['the hardware back button', pressHardwareBack],
    ios: ['the back swipe', swipeBack],
  }),
])('%s', (_, goBack) => {
  test('returns to the previous question with its answer selected', async () => {
    await resumeQuiz(0);
    await pressButton(firstOption.label);

    await goBack();

    expect(getButton(`${firstOption.label}（選択中）`)).toBeOnTheScreen();
  });

  test('keeps the later answers', async () => {
    const { repository } = await resumeQuiz(3);

    await goBack();
    await goBack();

    const expectedSession = { ...buildSession({ answerCount: 3 }), currentIndex: 1 };
    expect(await repository.getInProgress()).toEqual(expectedSession);
  });

  test('asks to quit on the first question', async () => {
    await resumeQuiz(0);

    await goBack();

    expect(screen.getByRole('heading', { name: '診断を中断しますか？' })).toBeOnTheScreen();
  });
});

describe('quitting and resuming', () => {
  test('Close says that progress is kept', async () => {
    await resumeQuiz(3);

    await pressButton('閉じる');

    expect(screen.getByText(/ここまでの回答は残ります/)).toBeOnTheScreen();
  });

  test('cancelling stays on the question', async () => {
    await resumeQuiz(3);

    await pressButton('閉じる');
    await pressButton('診断を続ける');

    expect(screen.queryByText('診断を中断しますか？')).toBeNull();
    expect(getQuestionPosition()).toBe(4);
  });

  test('system back on the confirmation closes only the confirmation', async () => {
    await resumeQuiz(3);
    await pressButton('閉じる');

    fireEvent(screen.getByText('診断を中断しますか？'), 'requestClose');

    expect(screen.queryByText('診断を中断しますか？')).toBeNull();
    expect(getQuestionPosition()).toBe(4);
  });

  test('a quit quiz resumes at the same question', async () => {
    await resumeQuiz(0);
    await pressButton(firstOption.label);

    await pressButton('閉じる');
    await pressButton('中断する');
    await pressButton('続きから再開');

    expect(getQuestionPosition()).toBe(2);
  });

  test('a quiz resumes at the same question after a restart', async () => {
    const { repository } = await renderApp();
    await pressButton('かんたん診断');
    await submitAnswers(buildSession({ answerCount: 2 }).answers);

    screen.unmount();
    await renderApp({ repository });
    await pressButton('続きから再開');

    expect(getQuestionPosition()).toBe(3);
  });
});

describe('finishing', () => {
  const lastAnswer = buildRecord().session.answers.at(-1);

  /** Submits the last answer while the write is held. Returns the function that releases it. */
  async function finishWithPendingWrite() {
    const { repository } = await resumeQuiz(questions.length - 1);
    const { saveResult } = repository;
    let releaseWrite;
    const release = new Promise((resolve) => (releaseWrite = resolve));
    jest
      .spyOn(repository, 'saveResult')
      .mockImplementation((result, session) => release.then(() => saveResult(result, session)));
    await submitAnswers([lastAnswer]);
    return releaseWrite;
  }

  test.each([
    ['quick', 'かんたん診断'],
    ['thorough', 'じっくり診断'],
  ])('the %s quiz leads from Home to the result of its answers', async (mode, modeName) => {
    const { session, result } = buildRecord({ mode });
    const { repository } = await renderApp();

    await pressButton(modeName);
    await submitAnswers(session.answers);

    expect(screen.getByRole('heading', { name: result.snapshot.typeName })).toBeOnTheScreen();
    expect(await repository.listResults()).toMatchObject([{ mode, scores: result.scores }]);
  });

  test('"Saved" is not shown while the write is pending', async () => {
    await finishWithPendingWrite();

    expect(screen.queryByText('保存しました')).toBeNull();
    expect(getQuestionPosition()).toBe(questions.length);
  });

  test('"Saved" is shown and announced once the write succeeds', async () => {
    const releaseWrite = await finishWithPendingWrite();

    releaseWrite();
    await waitForPressLock();

    expect(isAnnounced('保存しました')).toBe(true);
  });

  test('closing the result returns to Home with no resume banner', async () => {
    await resumeQuiz(questions.length - 1);
    await submitAnswers([lastAnswer]);

    await pressButton('閉じる');

    expect(getButton('かんたん診断')).toBeOnTheScreen();
    expect(screen.queryByText('続きから再開')).toBeNull();
  });
});

describe('with a screen reader', () => {
  test('each new question takes focus', async () => {
    await resumeQuiz(0);

    await pressButton(firstOption.label);

    expect(getFocusedLabel()).toBe(`質問2、${questions[1].text.replaceAll('\n', '')}`);
  });

  // Fabric mounts views after the task that commits them, but sends accessibility events at once.
  test('focus is not requested in the task that commits the question', async () => {
    await renderUnfinishedQuiz(0);

    fireEvent.press(getButton('続きから再開'));
    const earlyRequestCount = AccessibilityInfo.sendAccessibilityEvent.mock.calls.length;
    await waitForPressLock();

    expect(earlyRequestCount).toBe(0);
  });

  test('the progress is spoken in Japanese', async () => {
    await resumeQuiz(3);

    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ text: '全8問中4問目' });
  });

  test('the tag limit is announced', async () => {
    await resumeQuiz(tagQuestionIndex);

    await pressTags(tags.slice(0, 4));

    expect(isAnnounced('選べるのは3個までです')).toBe(true);
  });
});
