import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ChildSwitcher from '../../src/components/children/ChildSwitcher.js';
import TabScreen from '../../src/components/common/screens/TabScreen.js';
import AccessRemovedView from '../../src/components/family/AccessRemovedView.js';
import OwnTextsTile from '../../src/components/family/OwnTextsTile.js';
import LettersTile from '../../src/components/letters/LettersTile.js';
import LifetimeMapCard from '../../src/components/lifetimeMap/LifetimeMapCard.js';
import MilestonesTile from '../../src/components/milestones/MilestonesTile.js';
import RecapsTile from '../../src/components/recaps/RecapsTile.js';
import YearbooksTile from '../../src/components/yearbooks/YearbooksTile.js';
import { useSelectedChild } from '../../src/hooks/children/useChildren.js';
import { SPACING } from '../../src/utils/theme.js';

export default function CollectionsRoute() {
  const { t } = useTranslation();
  const child = useSelectedChild();
  if (!child) return null;

  return (
    <TabScreen title={t('tabs.collections')}>
      <ChildSwitcher child={child} />
      {child.accessStatus === 'removed' ? (
        <AccessRemovedView child={child} />
      ) : (
        <>
          <LifetimeMapCard child={child} />
          <View style={styles.grid}>
            <MilestonesTile child={child} />
            <RecapsTile child={child} />
            {child.canManage ? <YearbooksTile child={child} /> : <OwnTextsTile child={child} />}
            <LettersTile child={child} />
          </View>
        </>
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
});
