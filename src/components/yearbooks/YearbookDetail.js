import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDirectorySaving } from '../../hooks/backup/useDirectorySaving.js';
import { useDeleteYearbook, useExportYearbook } from '../../hooks/useYearbooks.js';
import { SPACING } from '../../utils/theme.js';
import AppText from '../common/AppText.js';
import Button from '../common/controls/Button.js';
import EditDeleteBar from '../common/controls/EditDeleteBar.js';
import ListRow from '../common/lists/ListRow.js';
import ListSection from '../common/lists/ListSection.js';
import FooterBar from '../common/screens/FooterBar.js';
import ScrollScreen from '../common/screens/ScrollScreen.js';
import ProgressPanel from '../common/status/ProgressPanel.js';
import BookCover from './BookCover.js';
import BookOptions from './BookOptions.js';
import ChapterRow from './ChapterRow.js';
import OtherTitlesCard from './OtherTitlesCard.js';
import PaperSizeRow from './PaperSizeRow.js';
import PrivatePill from './PrivatePill.js';

export default function YearbookDetail({ yearbook }) {
  const { cover, chapters } = yearbook;
  const { id } = cover;
  const { t } = useTranslation();
  const exportMutation = useExportYearbook();
  const { canSaveToDirectory } = useDirectorySaving();
  const deleteMutation = useDeleteYearbook();
  const openRoute = (pathname) => router.navigate({ pathname, params: { id } });

  const footer = exportMutation.isPending ? (
    <FooterBar>
      <ProgressPanel label={t('yearbook.exporting')} mutation={exportMutation} />
    </FooterBar>
  ) : (
    <EditDeleteBar
      action={{
        icon: 'share-outline',
        label: t('yearbook.exportPdf'),
        onPress: () => exportMutation.mutate({ id }),
      }}
      onDelete={() => deleteMutation.mutate(id)}
    />
  );

  return (
    <ScrollScreen title={t('yearbook.title')} footer={footer}>
      <View style={styles.cover}>
        <BookCover title={cover.title} photo={cover.photo} theme={cover.theme} width={200} />
        <AppText variant="small" color="textMuted" align="center">
          {cover.subtitle}
        </AppText>
        {cover.isPrivate && <PrivatePill />}
      </View>
      <View style={styles.actions}>
        <Button
          variant="secondary"
          isCompact
          icon="book-outline"
          label={t('yearbook.previewPages')}
          style={styles.action}
          onPress={() => openRoute('/yearbook/preview')}
        />
        <Button
          variant="secondary"
          isCompact
          icon="create-outline"
          label={t('yearbook.editCover')}
          style={styles.action}
          onPress={() => openRoute('/yearbook/cover')}
        />
      </View>
      {cover.otherTitles.length > 0 && <OtherTitlesCard yearbook={yearbook} />}
      <ListSection>
        <BookOptions yearbook={yearbook} />
        <ListRow
          icon="storefront-outline"
          title={t('yearbook.shop.title')}
          subtitle={t('yearbook.shop.subtitle')}
          onPress={() => openRoute('/yearbook/shop')}
        />
      </ListSection>
      <ListSection title={t('yearbook.chapters')}>
        {chapters.map((chapter) => (
          <ChapterRow key={chapter.month} yearbookId={id} chapter={chapter} />
        ))}
      </ListSection>
      <ListSection title={t('yearbook.homePdf')}>
        <PaperSizeRow />
        {canSaveToDirectory && (
          <ListRow
            icon="folder-outline"
            title={t('yearbook.saveToDirectory')}
            disabled={exportMutation.isPending}
            onPress={() => exportMutation.mutate({ id, savesToDirectory: true })}
          />
        )}
      </ListSection>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  cover: { alignItems: 'center', gap: SPACING.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flexGrow: 1 },
});
