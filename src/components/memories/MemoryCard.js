import { filterMediaByType, filterVisualMedia } from '@minnebo/domain/media/media.js';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useHasLargeText } from '../../hooks/common/useHasLargeText.js';
import { useMemoryBadges } from '../../hooks/memories/useMemoryBadges.js';
import { useMemorySelection } from '../../hooks/selection/useSelection.js';
import { getMemoryLabel } from '../../utils/formatters.js';
import { openMemory } from '../../utils/navigation.js';
import { SPACING } from '../../utils/theme.js';
import AppText from '../common/AppText.js';
import Card from '../common/cards/Card.js';
import AppPressable from '../common/controls/AppPressable.js';
import BadgeRow from '../common/status/BadgeRow.js';
import FeedbackBar from '../feedback/FeedbackBar.js';
import MediaCollage from '../media/MediaCollage.js';
import VoicePlayer from '../media/VoicePlayer.js';
import MarkedText from '../search/MarkedText.js';
import MilestoneMatch from '../search/MilestoneMatch.js';
import SelectionMark from '../selection/SelectionMark.js';
import WaitingVideoNotice from '../storage/WaitingVideoNotice.js';
import { listSubtitleParts } from './listSubtitleParts.js';
import QuoteBlock from './QuoteBlock.js';

function MemoryCard({ memory, birthDate, isSelectable = false }) {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const badges = useMemoryBadges(memory);
  const { isSelecting, isSelected, pressableProps } = useMemorySelection(memory.id, isSelectable);
  const { kind, title, body, media } = memory;
  const visualMedia = filterVisualMedia(media);
  const [recording] = filterMediaByType(media, 'audio');
  const subtitleParts = listSubtitleParts(t, memory, birthDate);
  const label = [
    getMemoryLabel(t, memory),
    ...subtitleParts,
    ...badges.map((badge) => badge.label),
  ].join(', ');

  return (
    <Card>
      <AppPressable label={label} onPress={() => openMemory(memory.id)} {...pressableProps}>
        {visualMedia.length > 0 && <MediaCollage items={visualMedia} />}
        {kind === 'quote' && <QuoteBlock text={body} numberOfLines={6} />}
        <View style={styles.text}>
          {title !== '' && (
            <AppText weight="semiBold" numberOfLines={2}>
              <MarkedText text={title} />
            </AppText>
          )}
          {body !== '' && kind !== 'quote' && (
            <AppText variant={title ? 'small' : 'body'} numberOfLines={media.length > 0 ? 2 : 5}>
              <MarkedText text={body} />
            </AppText>
          )}
          <MilestoneMatch memory={memory} />
          <AppText variant="small" color="textMuted">
            {subtitleParts.join(hasLargeText ? '\n' : ' · ')}
          </AppText>
          <BadgeRow badges={badges} />
        </View>
        {isSelecting && <SelectionMark isSelected={isSelected} inset={SPACING.md} />}
      </AppPressable>
      {/* Outside the pressable, where a screen reader can reach the buttons. */}
      {recording && (
        <View style={styles.control}>
          <VoicePlayer key={recording.id} item={recording} />
        </View>
      )}
      {memory.syncState === 'pending' && (
        <WaitingVideoNotice recordId={memory.id} style={styles.control} />
      )}
      <FeedbackBar memory={memory} />
    </Card>
  );
}

export default memo(MemoryCard);

const styles = StyleSheet.create({
  text: { gap: SPACING.xs, padding: SPACING.lg },
  control: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
