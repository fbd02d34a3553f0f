import { createStore } from 'zustand';

import type { Content, Question } from '../content';
import {
  getAnsweredOptionIds,
  getSelectionLimit,
  isValidSelection,
  type QuizMode,
  selectQuestions,
  upsertAnswer,
} from '../diagnosis';
import {
  createResult,
  type QuizSession,
  type Repository,
  requireStorageError,
  type Result,
  type StorageError,
} from '../records';
import { reconcileSession } from './reconcileSession';

export interface QuizServices {
  repository: Repository;
  playHapticTick(): void;
  getCurrentTime(): Date;
  createId(): string;
}

interface PendingWrite {
  session: QuizSession;
  /** Present when the write completes the session. */
  result?: Result;
}

interface QuizData {
  session: QuizSession | null;
  question: Question | null;
  selectedOptionIds: string[];
  isTagLimitExceeded: boolean;
  /** The write that is in flight, has failed or has completed the quiz. Input is ignored while set. */
  pendingWrite: PendingWrite | null;
  storageError: StorageError | null;
  /** Set once a result is stored, until `clearQuiz` or `startQuiz`. */
  savedResultId: string | null;
}

export interface QuizState extends QuizData {
  startQuiz(mode: QuizMode): Promise<void>;
  answerBinary(optionId: string): Promise<void>;
  toggleTag(optionId: string): void;
  submitSelection(): Promise<void>;
  goToPreviousQuestion(): Promise<void>;
  retryWrite(): Promise<void>;
  /** Resets the in-memory state. Does not touch storage. */
  clearQuiz(): void;
}

const EMPTY_QUIZ: QuizData = {
  session: null,
  question: null,
  selectedOptionIds: [],
  isTagLimitExceeded: false,
  pendingWrite: null,
  storageError: null,
  savedResultId: null,
};

export function canSubmitSelection({ question, selectedOptionIds }: QuizData): boolean {
  return question !== null && isValidSelection(question, selectedOptionIds);
}

/** The quiz advances only after its write succeeds. With `content` null it cannot start. */
export function createQuizStore(
  { repository, playHapticTick, getCurrentTime, createId }: QuizServices,
  content: Content | null,
  storedSession: QuizSession | null,
) {
  function listQuestions(mode: QuizMode) {
    return selectQuestions(content?.questions ?? [], mode);
  }

  function buildQuizData(session: QuizSession): QuizData {
    const question = listQuestions(session.mode)[session.currentIndex] ?? null;
    const selectedOptionIds = question ? getAnsweredOptionIds(question, session.answers) : [];
    return { ...EMPTY_QUIZ, session, question, selectedOptionIds };
  }

  const initialData =
    content && storedSession
      ? buildQuizData(reconcileSession(storedSession, listQuestions(storedSession.mode)))
      : EMPTY_QUIZ;

  return createStore<QuizState>((set, get) => {
    async function commitWrite(write: PendingWrite) {
      set({ pendingWrite: write, storageError: null });
      let update: Partial<QuizData>;
      try {
        if (write.result) {
          await repository.saveResult(write.result, write.session);
          update = { savedResultId: write.result.id };
        } else {
          await repository.saveSession(write.session);
          update = buildQuizData(write.session);
        }
      } catch (error) {
        update = { storageError: requireStorageError(error) };
      }
      // A write that was superseded by startQuiz or clearQuiz must not change the state.
      if (get().pendingWrite === write) set(update);
    }

    return {
      ...initialData,

      async startQuiz(mode) {
        if (!content) return;
        const session: QuizSession = {
          id: createId(),
          mode,
          status: 'inProgress',
          startedAt: getCurrentTime().toISOString(),
          currentIndex: 0,
          answers: [],
        };
        set(buildQuizData(session));
        await commitWrite({ session });
      },

      async answerBinary(optionId) {
        const { question, pendingWrite } = get();
        if (!question || pendingWrite || !isValidSelection(question, [optionId])) return;
        playHapticTick();
        set({ selectedOptionIds: [optionId] });
        await get().submitSelection();
      },

      toggleTag(optionId) {
        const { question, selectedOptionIds, pendingWrite } = get();
        if (!question || pendingWrite || !isValidSelection(question, [optionId])) return;
        const toggledIds = selectedOptionIds.includes(optionId)
          ? selectedOptionIds.filter((id) => id !== optionId)
          : [...selectedOptionIds, optionId];
        if (toggledIds.length > getSelectionLimit(question)) {
          set({ isTagLimitExceeded: true });
        } else {
          set({ selectedOptionIds: toggledIds, isTagLimitExceeded: false });
        }
      },

      async submitSelection() {
        const { session, question, selectedOptionIds, pendingWrite } = get();
        if (!content || !session || !question || pendingWrite || !canSubmitSelection(get())) return;
        const answer = { questionId: question.id, optionIds: selectedOptionIds };
        const answers = upsertAnswer(session.answers, answer);
        const nextIndex = session.currentIndex + 1;
        if (nextIndex < listQuestions(session.mode).length) {
          await commitWrite({ session: { ...session, answers, currentIndex: nextIndex } });
        } else {
          const completedSession: QuizSession = { ...session, answers, status: 'completed' };
          const result = createResult(content, completedSession, createId(), getCurrentTime());
          await commitWrite({ session: completedSession, result });
        }
      },

      async goToPreviousQuestion() {
        const { session, pendingWrite } = get();
        if (!session || session.currentIndex === 0 || pendingWrite) return;
        await commitWrite({ session: { ...session, currentIndex: session.currentIndex - 1 } });
      },

      async retryWrite() {
        const { pendingWrite, storageError } = get();
        if (pendingWrite && storageError) await commitWrite(pendingWrite);
      },

      clearQuiz: () => set(EMPTY_QUIZ),
    };
  });
}
