import type { Question } from '../../features/content';
import type { Answer } from '../../features/diagnosis';

/** Lists every answer to `question`: 1 option of a binary question, or 1 to 3 tags. */
export function listLegalAnswers(question: Question): Answer[] {
  const maxOptionCount = question.kind === 'binary' ? 1 : 3;
  const selections: string[][] = [];
  for (const { id } of question.options) {
    const extendedSelections = selections
      .filter((optionIds) => optionIds.length < maxOptionCount)
      .map((optionIds) => [...optionIds, id]);
    selections.push([id], ...extendedSelections);
  }
  return selections.map((optionIds) => ({ questionId: question.id, optionIds }));
}
