import type { Question, TypeId } from '../content';
import { type Answer, getAnsweredOptionIds, selectOptions } from './questions';
import { scoreSelection } from './scoring';

const MAX_REASON_COUNT = 3;

export interface Reason {
  questionText: string;
  /** Labels of the selected options that scored for the type. */
  optionLabels: string[];
}

/** Returns the answers that scored most for `typeId`. Equal scores keep the order of `questions`. */
export function selectReasons(
  questions: readonly Question[],
  answers: readonly Answer[],
  typeId: TypeId,
): Reason[] {
  return questions
    .map((question, index) => {
      const options = selectOptions(question, getAnsweredOptionIds(question, answers));
      return { question, index, options, score: scoreSelection(options, typeId) };
    })
    .filter(({ score }) => score > 0)
    .sort((left, right) => right.score - left.score || left.index - right.index)
    .slice(0, MAX_REASON_COUNT)
    .map(({ question, options }) => ({
      questionText: question.text.replaceAll('\n', ''),
      optionLabels: options
        .filter((option) => (option.weights[typeId] ?? 0) > 0)
        .map((option) => option.label),
    }));
}
