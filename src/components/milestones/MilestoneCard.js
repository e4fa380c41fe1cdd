import { formatAgeRange, isAgeRangeVisible } from '@minnebo/domain/milestones/milestone.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { openComposer } from '../../utils/navigation.js';
import { SPACING } from '../../utils/theme.js';
import AppText from '../common/AppText.js';
import Card from '../common/cards/Card.js';
import Button from '../common/controls/Button.js';
import RowThumbnail from '../media/RowThumbnail.js';
import { describeMilestone } from './describeMilestone.js';
import EditMilestoneButton from './EditMilestoneButton.js';

/** A milestone that has no memory. */
export default function MilestoneCard({ child, milestone, ageInMonths }) {
  const { t } = useTranslation();
  const { icon, title, infoText } = describeMilestone(t, milestone);

  return (
    <Card isPadded>
      <View style={styles.header}>
        <RowThumbnail icon={icon} />
        <View style={styles.title}>
          <AppText role="heading" weight="semiBold">
            {title}
          </AppText>
          {isAgeRangeVisible(milestone, ageInMonths) && (
            <AppText variant="small" color="textMuted">
              {getAgeRangeLabel(t, milestone)}
            </AppText>
          )}
        </View>
        <EditMilestoneButton child={child} milestone={milestone} />
      </View>
      {infoText !== '' && (
        <AppText variant="small" color="textMuted">
          {infoText}
        </AppText>
      )}
      {child.canAddMemory && (
        <Button
          isCompact
          variant="secondary"
          icon="add"
          label={t('milestones.record')}
          accessibleLabel={t('milestones.recordLabel', { title })}
          style={styles.recordButton}
          onPress={() => openComposer({ childId: child.id, milestoneId: milestone.id, title })}
        />
      )}
    </Card>
  );
}

function getAgeRangeLabel(t, milestone) {
  const { ageUnit, ageFrom, ageTo } = formatAgeRange(milestone);
  const formatWithUnit = (age) => t(`format.${ageUnit}`, { count: Number(age) });
  if (ageTo === '') return t('milestones.minimumAge', { age: formatWithUnit(ageFrom) });
  const upperAge = formatWithUnit(ageTo);
  return t('milestones.ageRange', {
    range: ageFrom === ageTo ? upperAge : `${ageFrom}–${upperAge}`,
  });
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
  recordButton: { alignSelf: 'flex-start' },
});
