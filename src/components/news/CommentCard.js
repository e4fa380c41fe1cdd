import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../hooks/common/usePalette.js';
import { formatAuthorName } from '../../utils/feedbackFormatters.js';
import { getMemoryLabel } from '../../utils/formatters.js';
import { openComments } from '../../utils/navigation.js';
import { CORNER_RADII, SPACING } from '../../utils/theme.js';
import Card from '../common/cards/Card.js';
import AppPressable from '../common/controls/AppPressable.js';
import CommentRow from '../feedback/CommentRow.js';
import MemorySummary from '../memories/MemorySummary.js';

export default function CommentCard({ comment }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const { body, memory } = comment;
  const title = t('comments.authorTitle', { name: formatAuthorName(t, comment) });

  return (
    <Card>
      <AppPressable
        label={[title, body, getMemoryLabel(t, memory)].join(', ')}
        onPress={() => openComments(memory.id)}
        style={styles.content}
      >
        <CommentRow comment={comment} numberOfLines={6} />
        <View style={[styles.memory, { backgroundColor: palette.background }]}>
          <MemorySummary memory={memory} />
        </View>
      </AppPressable>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: SPACING.lg },
  memory: { padding: SPACING.sm, borderRadius: CORNER_RADII.tile },
});
