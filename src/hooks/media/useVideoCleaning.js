import {
  findMemoryWithUnreadWarning,
  hasVideoWarning,
  markVideoWarningsRead,
} from '../../services/media/videoWarnings.js';
import { useLocalQuery } from '../common/useLocalQuery.js';
import { useServiceMutation } from '../common/useServiceMutation.js';

export function useHasVideoWarning(memory) {
  return useLocalQuery({
    queryKey: ['hasVideoWarning', memory.media.map((item) => item.localPath)],
    tables: ['settings'],
    queryFn: (context) => hasVideoWarning(context, memory),
  }).data;
}

export function useMemoryWithUnreadWarning(childId) {
  return useLocalQuery({
    queryKey: ['memoryWithUnreadWarning', childId],
    tables: ['settings', 'memories', 'children'],
    queryFn: (context) => findMemoryWithUnreadWarning(context, childId),
  }).data;
}

export function useMarkVideoWarningsRead() {
  return useServiceMutation(markVideoWarningsRead);
}
