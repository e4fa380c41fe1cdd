import { filterVisualMedia } from '@minnebo/domain/media.js';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import QueryScreen from '../src/components/common/QueryScreen.js';
import ReportForm from '../src/components/report/ReportForm.js';
import { useMemory } from '../src/hooks/useMemories.js';
import { getMemoryLabel } from '../src/utils/formatters.js';

export default function ReportRoute() {
  const { t } = useTranslation();
  const { memoryId = '' } = useLocalSearchParams();
  const memoryQuery = useMemory(memoryId);
  return (
    <QueryScreen query={memoryQuery}>
      {(memory) => (
        <ReportForm
          memoryId={memoryId}
          label={getMemoryLabel(t, memory)}
          hasThumbnail={filterVisualMedia(memory.media).length > 0}
        />
      )}
    </QueryScreen>
  );
}
