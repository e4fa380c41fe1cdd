import {
  dismissInterview,
  getDueQuestionType,
  getInterview,
  getQuestionKey,
  swapQuestion,
} from '../services/questions.js';
import { useLocalQuery } from './common/useLocalQuery.js';
import { useServiceMutation } from './common/useServiceMutation.js';
import { useToday } from './common/useToday.js';

/** Returns what `DueQuestionCard` shows: `interview`, `question`, or a falsy value for nothing. */
export function useDueQuestionType(childId) {
  return useQuestionQuery('dueQuestionType', getDueQuestionType, childId).data;
}

export function useQuestionKey(childId) {
  return useQuestionQuery('questionKey', getQuestionKey, childId).data;
}

export function useInterview(childId) {
  return useQuestionQuery('interview', getInterview, childId);
}

export function useSwapQuestion() {
  return useServiceMutation(swapQuestion);
}

export function useDismissInterview() {
  return useServiceMutation(dismissInterview);
}

function useQuestionQuery(name, service, childId) {
  const today = useToday();
  return useLocalQuery([name, { childId, today }], service, {
    tables: ['children', 'memories', 'settings'],
  });
}
