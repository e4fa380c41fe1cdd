import {
  findMemoryWithUnreadWarning,
  hasVideoWarning,
  markVideoWarningsRead,
} from '../../services/media/videoWarnings.js';
import { useLocalQuery } from '../common/useLocalQuery.js';
import { useServiceMutation } from '../common/useServiceMutation.js';

export function useHasVideoWarning(memory) {
  return useLocalQuery(
    ['hasVideoWarning', memory.media.map((item) => item.localPath)],
    (context) => hasVideoWarning(context, memory),
    { tables: ['settings'] },
  ).data;
}

export function useMemoryWithUnreadWarning(childId) {
  return useLocalQuery(['memoryWithUnreadWarning', childId], findMemoryWithUnreadWarning, {
    tables: ['settings', 'memories', 'children'],
  }).data;
}

export function useMarkVideoWarningsRead() {
  return useServiceMutation(markVideoWarningsRead);
}
