import { filterVisualMedia } from '@minnebo/domain/media/media.js';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import QueryScreen from '../src/components/common/screens/QueryScreen.js';
import ReportForm from '../src/components/reports/ReportForm.js';
import { useMemory } from '../src/hooks/memories/useMemories.js';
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
