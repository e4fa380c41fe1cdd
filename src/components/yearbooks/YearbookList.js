import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useFeatureGate } from '../../hooks/premium/useFeatureGate.js';
import { useYearbookCovers } from '../../hooks/useYearbooks.js';
import { formatYearRange } from '../../utils/formatters.js';
import { SPACING } from '../../utils/theme.js';
import AppText from '../common/AppText.js';
import AppPressable from '../common/controls/AppPressable.js';
import Button from '../common/controls/Button.js';
import FooterBar from '../common/screens/FooterBar.js';
import ScrollScreen from '../common/screens/ScrollScreen.js';
import MessageView from '../common/status/MessageView.js';
import QueryView from '../common/status/QueryView.js';
import BookCover from './BookCover.js';

const MAX_COVER_WIDTH = 200;

/** A child has at most 37 yearbooks, so the list is not virtualized. */
export default function YearbookList({ child }) {
  const { t } = useTranslation();
  const coversQuery = useYearbookCovers(child.id);
  const requireFeature = useFeatureGate(child);
  const windowWidth = useWindowDimensions().width;
  const width = Math.min(MAX_COVER_WIDTH, Math.floor((windowWidth - 3 * SPACING.lg) / 2));

  const createAction = {
    icon: 'add',
    label: t('yearbook.create'),
    onPress: () => requireFeature('yearbooks', () => router.navigate('/yearbook/form')),
  };

  function renderCovers(covers) {
    if (covers.length === 0) {
      return (
        <MessageView
          icon="book-outline"
          title={t('yearbook.emptyTitle')}
          message={t('yearbook.emptyMessage', { name: child.name })}
          action={createAction}
        />
      );
    }
    return (
      <View style={styles.grid}>
        {covers.map(({ id, title, subtitle, photo, theme, start, end }) => (
          <AppPressable
            key={id}
            label={`${title}, ${subtitle}`}
            onPress={() => router.navigate(`/yearbook/${id}`)}
            style={[styles.book, { width }]}
          >
            <BookCover title={title} photo={photo} theme={theme} width={width} />
            <AppText variant="caption" color="textMuted" align="center">
              {formatYearRange({ start, end })}
            </AppText>
          </AppPressable>
        ))}
      </View>
    );
  }

  return (
    <ScrollScreen
      title={t('yearbook.listTitle')}
      footer={
        coversQuery.data?.length > 0 && (
          <FooterBar>
            <Button {...createAction} />
          </FooterBar>
        )
      }
    >
      <QueryView query={coversQuery}>{renderCovers}</QueryView>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg, rowGap: SPACING.xl },
  book: { gap: SPACING.sm },
});
