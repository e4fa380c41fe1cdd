import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useChildren } from '../../hooks/children/useChildren.js';
import { useHidingState } from '../../hooks/family/useHidings.js';
import { getMemoryLabel, getPrivateBadge } from '../../utils/formatters.js';
import { getHidingBadge } from '../../utils/syncFormatters.js';
import { SPACING } from '../../utils/theme.js';
import Card from '../common/cards/Card.js';
import Button from '../common/controls/Button.js';
import BadgeRow from '../common/status/BadgeRow.js';
import MemorySummary from '../memories/MemorySummary.js';

const WARNING_DAY_COUNT = 3;

export default function DeletedMemoryCard({ memory, onUndelete, onPurge }) {
  const { t } = useTranslation();
  const children = useChildren();
  const hidingState = useHidingState(memory);
  const { childId, isPrivate, remainingDayCount } = memory;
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
      <MemorySummary memory={memory} childName={childName} />
      <BadgeRow badges={badges} />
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
          label={t('recentlyDeleted.undelete')}
          accessibleLabel={`${t('recentlyDeleted.undelete')}: ${label}`}
          onPress={onUndelete}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: SPACING.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: SPACING.xs },
});
