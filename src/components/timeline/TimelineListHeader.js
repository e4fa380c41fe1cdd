import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { updateTimelineQuery, useTimelineQueryStore } from '../../store/timelineQuery.js';
import { SPACING } from '../../utils/theme.js';
import SyncBanner from '../account/SyncBanner.js';
import BackupReminder from '../backup/BackupReminder.js';
import Button from '../common/Button.js';
import ChipGroup from '../common/ChipGroup.js';
import VideoLocationBanner from '../media/VideoLocationBanner.js';
import OnThisDayCard from '../onThisDay/OnThisDayCard.js';
import OnThisDayOffer from '../onThisDay/OnThisDayOffer.js';
import DueQuestionCard from '../questions/DueQuestionCard.js';
import MergeOffer from '../siblings/MergeOffer.js';
import SharingNotice from './SharingNotice.js';

const FILTERS = ['all', 'photos', 'quotes', 'voice', 'milestones', 'favorites'];

export default function TimelineListHeader({ child }) {
  const { t } = useTranslation();
  const query = useTimelineQueryStore();
  // A search or a date range shows its results first. A chip hides nothing, so the chips stay put.
  const hasPrompts = query.searchText === null && query.ageInYears === null && !query.endDate;
  const hasPremium = child.plan === 'premium';

  return (
    <View style={styles.header}>
      <SharingNotice child={child} />
      <SyncBanner />
      {hasPrompts && <MergeOffer />}
      {hasPrompts && <VideoLocationBanner childId={child.id} />}
      {hasPrompts && hasPremium && <OnThisDayCard child={child} />}
      {hasPrompts && !hasPremium && child.canManage && <OnThisDayOffer child={child} />}
      {hasPrompts && child.canManage && <BackupReminder />}
      {hasPrompts && <DueQuestionCard child={child} />}
      <ChipGroup
        isScrollable
        label={t('timeline.filterLabel')}
        options={FILTERS.map((value) => ({ value, label: t(`timeline.filters.${value}`) }))}
        value={query.filter}
        onChange={(filter) => updateTimelineQuery({ filter })}
      />
      {query.endDate && (
        <Button
          variant="secondary"
          isCompact
          icon="arrow-up"
          label={t('timeline.showNewer')}
          onPress={() => updateTimelineQuery({ endDate: null })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
});
