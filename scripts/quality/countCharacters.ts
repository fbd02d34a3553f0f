import type { Question } from '../../features/content';

/** Counts the code points of every question text and option label. Line breaks do not count. */
export function countCharacters(questions: readonly Question[]): number {
  const texts = questions.flatMap(({ text, options }) => [
    text,
    ...options.map(({ label }) => label),
  ]);
  return [...texts.join('').replaceAll('\n', '')].length;
}
