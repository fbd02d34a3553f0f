import { screen } from '@testing-library/react-native';

import { shippedContent } from '../../dev/sampleRecords';
import { selectOptions } from '../../features/diagnosis';
import { pressButton, pressElement } from './userActions';

export function getTag(name) {
  return screen.getByRole('checkbox', { name });
}

export async function pressTags(options) {
  for (const { label } of options) await pressElement(getTag(label));
}

/** Gives each of `answers` in turn, starting at the question on screen. */
export async function submitAnswers(answers) {
  for (const { questionId, optionIds } of answers) {
    const question = shippedContent.questions.find(({ id }) => id === questionId);
    const selectedOptions = selectOptions(question, optionIds);
    if (question.kind === 'binary') {
      await pressButton(selectedOptions[0].label);
    } else {
      await pressTags(selectedOptions);
      await pressButton('次へ');
    }
  }
}

/** Returns the one-based position of the question on screen. */
export function getQuestionPosition() {
  return screen.getByRole('progressbar').props['aria-valuenow'];
}
