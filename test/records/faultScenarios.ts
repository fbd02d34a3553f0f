import { buildRecord, buildRecords, buildSession } from '../../dev/sampleRecords';
import { answerQuestion } from './launchStores';

const pastRecords = buildRecords(2);
const [newerResult, olderResult] = pastRecords.map(({ result }) => result);
/** Long enough that iOS keeps the `sessions` value in its own file. */
const longSession = buildSession({ index: 2, mode: 'thorough', answerCount: 22 });
const lastQuestionSession = buildSession({ index: 3, answerCount: 7 });
/** Stored beside `lastQuestionSession`, it is the state left by a kill during finishing. */
const finishedRecord = buildRecord({ index: 3 });

const startQuiz = ({ quizStore }) => quizStore.getState().startQuiz('quick');
const submitAnswer = ({ quizStore }) => answerQuestion(quizStore);
const goBack = ({ quizStore }) => quizStore.getState().goToPreviousQuestion();
const clearAll = ({ historyStore }) => historyStore.getState().clearAll();
const deleteFinishedResult = ({ historyStore }) =>
  historyStore.getState().deleteResult(finishedRecord.result.id);
const deleteSavedResult = ({ quizStore, historyStore }) =>
  historyStore.getState().deleteResult(quizStore.getState().savedResultId);

/**
 * `records` and `sessions` are stored before the launch, and `steps` are the user's actions.
 * `partialStates` lists what a step that is not atomic may leave when it is interrupted.
 */
export const FAULT_SCENARIOS = [
  { name: 'starting the first quiz', steps: [startQuiz, submitAnswer] },
  {
    name: 'starting over an unfinished quiz',
    records: pastRecords,
    sessions: [longSession],
    steps: [startQuiz, submitAnswer],
  },
  {
    name: 'answering until the session outgrows the iOS manifest',
    sessions: [buildSession({ mode: 'thorough', answerCount: 8 })],
    steps: Array(10).fill(submitAnswer),
  },
  { name: 'going back', sessions: [longSession], steps: [goBack] },
  {
    name: 'finishing and then deleting',
    records: pastRecords,
    sessions: [lastQuestionSession],
    steps: [submitAnswer, deleteSavedResult],
  },
  {
    name: 'finishing and then deleting beside an abandoned session',
    sessions: [longSession, lastQuestionSession],
    steps: [submitAnswer, deleteSavedResult],
  },
  {
    name: 'deleting beside an unfinished quiz',
    records: [finishedRecord, ...pastRecords],
    sessions: [longSession],
    steps: [deleteFinishedResult],
  },
  {
    name: 'deleting a result with a stale session',
    records: [finishedRecord],
    sessions: [lastQuestionSession],
    steps: [deleteFinishedResult],
  },
  {
    name: 'deleting a result with a stale session beside an abandoned one',
    records: [finishedRecord],
    sessions: [longSession, lastQuestionSession],
    steps: [deleteFinishedResult],
  },
  {
    name: 'clearing',
    records: pastRecords,
    sessions: [lastQuestionSession],
    steps: [clearAll],
    partialStates: [
      { inProgress: null, results: [newerResult, olderResult] },
      { inProgress: null, results: [newerResult] },
      { inProgress: null, results: [olderResult] },
    ],
  },
  {
    name: 'clearing with a stale session',
    records: [finishedRecord],
    sessions: [lastQuestionSession],
    steps: [clearAll],
  },
];
