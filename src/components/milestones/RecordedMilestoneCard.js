import { filterVisualMedia } from '@minnebo/domain/media/media.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatAge, getMemoryLabel } from '../../utils/formatters.js';
import { openMemory } from '../../utils/navigation.js';
import { SPACING } from '../../utils/theme.js';
import Card from '../common/cards/Card.js';
import AppPressable from '../common/controls/AppPressable.js';
import Icon from '../common/Icon.js';
import RowContent from '../common/lists/RowContent.js';
import RowThumbnail from '../media/RowThumbnail.js';
import { describeMilestone } from './describeMilestone.js';
import EditMilestoneButton from './EditMilestoneButton.js';

/** Links to `memory`. `milestone` is undefined if this device does not have it. */
export default function RecordedMilestoneCard({ child, milestone, memory }) {
  const { t } = useTranslation();
  const { date } = memory;
  // A no-break space keeps the number on the line of its unit.
  const age = formatAge(t, child.birthDate, date).replace(' ', '\u00A0');
  const [mediaItem] = filterVisualMedia(memory.media);
  const { icon, title } = describeMilestone(
    t,
    milestone ?? { custom: true, title: getMemoryLabel(t, memory) },
  );

  return (
    <Card style={styles.card}>
      <AppPressable
        label={t('milestones.openMemory', { title, date })}
        style={styles.link}
        onPress={() => openMemory(memory.id)}
      >
        <RowContent
          title={title}
          subtitle={t('milestones.recordedAt', { date, age })}
          leading={<RowThumbnail item={mediaItem} icon={icon} />}
        >
          <Icon name="chevron-forward" size={18} color="textMuted" />
        </RowContent>
      </AppPressable>
      <EditMilestoneButton child={child} milestone={milestone} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.xs,
    paddingRight: SPACING.xs,
  },
  link: { flex: 1 },
});
