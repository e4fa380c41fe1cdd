import { filterVisualMedia } from '@minnebo/domain/media/media.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useChildren } from '../../hooks/children/useChildren.js';
import { useHidingState } from '../../hooks/family/useHidings.js';
import { getMemoryLabel, getPrivateBadge } from '../../utils/formatters.js';
import { getHidingBadge } from '../../utils/syncFormatters.js';
import { CORNER_RADII, SPACING } from '../../utils/theme.js';
import AppText from '../common/AppText.js';
import Card from '../common/cards/Card.js';
import Button from '../common/controls/Button.js';
import IconBadge from '../common/IconBadge.js';
import BadgeRow from '../common/status/BadgeRow.js';
import MediaThumbnail from '../media/MediaThumbnail.js';
import { KIND_ICONS } from '../memories/kindIcons.js';

const PICTURE_SIZE = 72;
const WARNING_DAY_COUNT = 3;

export default function DeletedMemoryCard({ memory, onUndelete, onPurge }) {
  const { t } = useTranslation();
  const children = useChildren();
  const hidingState = useHidingState(memory);
  const { childId, kind, date, media, isPrivate, remainingDayCount } = memory;
  const [picture] = filterVisualMedia(media);
  const label = getMemoryLabel(t, memory);
  const childName = children.length > 1 && children.find(({ id }) => id === childId)?.name;
  const badges = [
    {
      color: remainingDayCount <= WARNING_DAY_COUNT ? 'danger' : 'textMuted',
      label: t('recentlyDeleted.daysLeft', { count: remainingDayCount }),
    },
    hidingState ? getHidingBadge(t, hidingState) : isPrivate && getPrivateBadge(t),
  ].filter(Boolean);

  return (
    <Card isPadded style={styles.card}>
      <View style={styles.summary}>
        {picture ? (
          <MediaThumbnail item={picture} hasPlayBadge={false} style={styles.picture} />
        ) : (
          <IconBadge icon={KIND_ICONS[kind]} size={PICTURE_SIZE} isSquare />
        )}
        <View style={styles.text}>
          <AppText weight="semiBold" numberOfLines={2}>
            {label}
          </AppText>
          <AppText variant="small" color="textMuted">
            {[childName, t('format.shortDate', { date })].filter(Boolean).join(' · ')}
          </AppText>
          <BadgeRow badges={badges} />
        </View>
      </View>
      <View style={styles.actions}>
        <Button
          variant="text"
          label={t('recentlyDeleted.purge')}
          accessibleLabel={`${t('recentlyDeleted.purge')}: ${label}`}
          onPress={onPurge}
        />
        <Button
          variant="secondary"
          isCompact
          icon="arrow-undo-outline"
          label={t('recentlyDeleted.restore')}
          accessibleLabel={`${t('recentlyDeleted.restore')}: ${label}`}
          onPress={onUndelete}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: SPACING.md },
  summary: { flexDirection: 'row', gap: SPACING.md },
  picture: { width: PICTURE_SIZE, height: PICTURE_SIZE, borderRadius: CORNER_RADII.icon },
  text: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: SPACING.xs },
});
