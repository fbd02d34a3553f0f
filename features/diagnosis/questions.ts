import type { Option, Question } from '../content';

export const QUIZ_MODES = ['quick', 'thorough'] as const;
export type QuizMode = (typeof QUIZ_MODES)[number];

export const QUESTION_COUNTS: Record<QuizMode, number> = { quick: 8, thorough: 24 };
export const MAX_TAG_COUNT = 3;

export interface Answer {
  questionId: string;
  optionIds: string[];
}

/** Returns the questions that `mode` asks, in the order that it asks them. */
export function selectQuestions(questions: readonly Question[], mode: QuizMode): Question[] {
  return questions
    .filter((question) => question.mode === mode || question.mode === 'both')
    .sort((left, right) => left.orderIndex - right.orderIndex);
}

export function getSelectionLimit(question: Question): number {
  return question.kind === 'binary' ? 1 : Math.min(MAX_TAG_COUNT, question.options.length);
}

export function getAnsweredOptionIds(question: Question, answers: readonly Answer[]): string[] {
  return answers.find((answer) => answer.questionId === question.id)?.optionIds ?? [];
}

/** Returns the options named by `optionIds`, in the question's own order. */
export function selectOptions(question: Question, optionIds: readonly string[]): Option[] {
  return question.options.filter((option) => optionIds.includes(option.id));
}

/** A valid selection names 1 to `getSelectionLimit` distinct options, all of which exist. */
export function isValidSelection(question: Question, optionIds: readonly string[]): boolean {
  const optionCount = selectOptions(question, optionIds).length;
  return (
    optionCount === optionIds.length &&
    optionCount >= 1 &&
    optionCount <= getSelectionLimit(question)
  );
}

/** Replaces the answer to the same question, or appends `answer` when there is none. */
export function upsertAnswer(answers: readonly Answer[], answer: Answer): Answer[] {
  const isSameQuestion = ({ questionId }: Answer) => questionId === answer.questionId;
  return answers.some(isSameQuestion)
    ? answers.map((existing) => (isSameQuestion(existing) ? answer : existing))
    : [...answers, answer];
}
