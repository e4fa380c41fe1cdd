import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { openComposer } from '../../utils/navigation.js';
import { SPACING } from '../../utils/theme.js';
import AppText from '../common/AppText.js';
import Button from '../common/controls/Button.js';
import StatusPill from '../common/status/StatusPill.js';

/** The totals are also the legend: each pill has the symbol that the track uses. */
export default function MapHeader({ child, map }) {
  const { t } = useTranslation();
  const isEmpty = map.memoryCount === 0;

  return (
    <View style={styles.header}>
      <AppText role="heading" variant="display" align="center">
        {t('lifetimeMap.childhood', { name: child.name })}
      </AppText>
      {isEmpty ? (
        <AppText color="textMuted" align="center">
          {t('lifetimeMap.empty')}
        </AppText>
      ) : (
        <View style={styles.totals}>
          <StatusPill label={t('lifetimeMap.memories', { count: map.memoryCount })} />
          {map.milestoneCount > 0 && (
            <StatusPill
              icon="star"
              label={t('lifetimeMap.milestones', { count: map.milestoneCount })}
            />
          )}
        </View>
      )}
      {isEmpty && child.canAddMemory && (
        <Button
          isCompact
          icon="add"
          label={t('collections.addMemory')}
          style={styles.addButton}
          onPress={() => openComposer({ childId: child.id })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.sm },
  addButton: { alignSelf: 'center' },
  totals: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACING.sm },
});
