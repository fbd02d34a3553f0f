import { type Content, getAnimalType } from '../content';
import { computeDiagnosis, type Suggestion } from '../diagnosis';
import type { QuizSession, Result } from './recordSchemas';

/** Diagnoses the answers of `session` and builds the record to store. */
export function createResult(
  content: Content,
  session: QuizSession,
  resultId: string,
  createdAt: Date,
): Result {
  const diagnosis = computeDiagnosis(content, session.mode, session.answers);
  const animalType = getAnimalType(content, diagnosis.typeId);
  const { top, runnerUp, surprise } = diagnosis.suggestions;

  return {
    id: resultId,
    sessionId: session.id,
    mode: session.mode,
    createdAt: createdAt.toISOString(),
    typeId: diagnosis.typeId,
    subtypeId: diagnosis.subtype?.id ?? null,
    fitPercent: diagnosis.fitPercent,
    scores: diagnosis.scores,
    topQualId: top.qualification.id,
    runnerUpQualId: runnerUp.qualification.id,
    surpriseQualId: surprise.qualification.id,
    snapshot: {
      animal: animalType.animal,
      typeName: animalType.name,
      description: animalType.description,
      subtypeName: diagnosis.subtype?.name ?? null,
      tiedAnimals: diagnosis.tiedTypeIds.map((typeId) => getAnimalType(content, typeId).animal),
      surpriseTrait: getAnimalType(content, surprise.sourceTypeId).trait,
      reasons: diagnosis.reasons,
      suggestions: {
        top: snapshotSuggestion(top),
        runnerUp: snapshotSuggestion(runnerUp),
        surprise: snapshotSuggestion(surprise),
      },
    },
  };
}

function snapshotSuggestion({ qualification, reason }: Suggestion) {
  return { name: qualification.name, reason };
}
