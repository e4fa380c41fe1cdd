import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFeatureGate } from '../../hooks/premium/useFeatureGate.js';
import { useMilestones } from '../../hooks/useMilestones.js';
import { SPACING } from '../../utils/theme.js';
import ChipGroup from '../common/controls/ChipGroup.js';
import IconButton from '../common/controls/IconButton.js';
import Screen from '../common/screens/Screen.js';
import QueryView from '../common/status/QueryView.js';
import MilestoneList from './MilestoneList.js';

const FILTERS = ['suggested', 'recorded', 'all'];

export default function MilestonesScreen({ child }) {
  const { t } = useTranslation();
  const params = useLocalSearchParams();
  const milestonesQuery = useMilestones(child.id);
  const requireFeature = useFeatureGate(child);
  const filter = FILTERS.includes(params.filter) ? params.filter : 'suggested';

  const setFilter = (value) => router.setParams({ filter: value });
  const openForm = () =>
    requireFeature('customMilestones', () => router.navigate('/milestone/form'));

  return (
    <Screen
      title={t('milestones.title')}
      headerAction={
        child.canManage && (
          <IconButton icon="add" variant="plain" label={t('milestones.add')} onPress={openForm} />
        )
      }
    >
      <View style={styles.filters}>
        <ChipGroup
          label={t('milestones.filterLabel')}
          options={FILTERS.map((value) => ({ value, label: t(`milestones.filters.${value}`) }))}
          value={filter}
          onChange={setFilter}
        />
      </View>
      <QueryView query={milestonesQuery}>
        {(collection) => (
          <MilestoneList
            key={filter}
            child={child}
            collection={collection}
            filter={filter}
            onShowAll={() => setFilter('all')}
            onAdd={openForm}
          />
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
