import { getAgeInMonths } from '@minnebo/domain/age.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useToday } from '../../hooks/common/useToday.js';
import { SPACING } from '../../utils/theme.js';
import AppText from '../common/AppText.js';
import CardList from '../common/lists/CardList.js';
import ListRow from '../common/lists/ListRow.js';
import ListSection from '../common/lists/ListSection.js';
import MessageView from '../common/status/MessageView.js';
import { buildListItems } from './listItems.js';
import MilestoneCard from './MilestoneCard.js';
import RecordedMilestoneCard from './RecordedMilestoneCard.js';

/** `collection` is the data of `useMilestones`. */
export default function MilestoneList({ child, collection, filter, onShowAll, onAdd }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const ageInMonths = getAgeInMonths(child.birthDate, useToday());
  const items = buildListItems(collection, { filter, ageInMonths });
  const hasItems = items.length > 0;

  function renderCard({ type, key, milestone, memory }) {
    if (type === 'recorded') {
      return <RecordedMilestoneCard child={child} milestone={milestone} memory={memory} />;
    }
    if (type === 'unrecorded') {
      return <MilestoneCard child={child} milestone={milestone} ageInMonths={ageInMonths} />;
    }
    return (
      <AppText role="heading" variant="heading" style={styles.section}>
        {t(`milestones.sections.${key}`)}
      </AppText>
    );
  }

  return (
    <CardList
      items={items}
      renderCard={renderCard}
      bottomInset={insets.bottom + SPACING.lg}
      header={
        hasItems ? (
          <AppText variant="small" color="textMuted" style={styles.introduction}>
            {t(`milestones.introductions.${filter}`, { name: child.name })}
          </AppText>
        ) : null
      }
      ListEmptyComponent={
        <MessageView
          icon="star-outline"
          title={t(`milestones.emptyTitles.${filter}`)}
          message={t(`milestones.emptyMessages.${filter}`)}
          action={{ label: t('milestones.showAll'), onPress: onShowAll }}
        />
      }
      footer={
        hasItems && child.canManage ? (
          <View style={styles.footer}>
            <ListSection>
              <ListRow
                icon="add"
                title={t('milestones.add')}
                subtitle={t('milestones.addHint')}
                onPress={onAdd}
              />
            </ListSection>
          </View>
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  introduction: { padding: SPACING.xs },
  section: { paddingTop: SPACING.sm, paddingHorizontal: SPACING.xs },
  footer: { paddingHorizontal: SPACING.lg },
});
