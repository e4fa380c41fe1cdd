import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBookLayout, usePaperSize, useShopCoverLayout } from '../../hooks/useYearbooks.js';
import { SPACING } from '../../utils/theme.js';
import AppText from '../common/AppText.js';
import AppPressable from '../common/controls/AppPressable.js';
import ChipGroup from '../common/controls/ChipGroup.js';
import AppList from '../common/lists/AppList.js';
import Screen from '../common/screens/Screen.js';
import BookPage from './BookPage.js';

const MAX_PAGE_WIDTH = 600;

export default function BookPreview({ yearbook, startsWithShopFormat }) {
  const { t } = useTranslation();
  const [isShopFormat, setIsShopFormat] = useState(startsWithShopFormat);
  const paperSize = usePaperSize() ?? 'a4';
  const bookLayout = useBookLayout(yearbook, isShopFormat ? 'shop' : paperSize);
  const shopCoverLayout = useShopCoverLayout(yearbook.cover);
  const layouts = isShopFormat ? [shopCoverLayout, bookLayout] : [bookLayout];
  const width = Math.min(MAX_PAGE_WIDTH, useWindowDimensions().width - 2 * SPACING.lg);
  const paddingBottom = SPACING.lg + useSafeAreaInsets().bottom;

  function openForm(chapter) {
    const { id } = yearbook.record;
    router.navigate(
      chapter ? `/yearbook/chapter?id=${id}&month=${chapter.month}` : `/yearbook/cover?id=${id}`,
    );
  }

  function renderPage({ item: { chapter, pageNumber, elements, pageSize } }) {
    const pageLabel = pageNumber ? t('yearbook.page', { pageNumber }) : t('yearbook.cover');
    return (
      <AppPressable
        label={chapter ? `${pageLabel}, ${chapter.title}` : pageLabel}
        onPress={() => openForm(chapter)}
        style={styles.item}
      >
        <BookPage elements={elements} pageSize={pageSize} width={width} />
        <AppText variant="caption" color="textMuted">
          {pageLabel}
        </AppText>
      </AppPressable>
    );
  }

  const header = (
    <View style={styles.item}>
      <ChipGroup
        label={t('yearbook.paperSize')}
        options={[
          { value: false, label: t('yearbook.homePdf') },
          { value: true, label: t('yearbook.shop.title') },
        ]}
        value={isShopFormat}
        onChange={setIsShopFormat}
      />
      <AppText variant="small" color="textMuted" align="center">
        {t('yearbook.previewHint')}
      </AppText>
    </View>
  );

  return (
    <Screen title={t('yearbook.preview')}>
      <AppList
        data={layouts.flatMap(listSizedPages)}
        keyExtractor={({ pageNumber = 0 }) => String(pageNumber)}
        initialNumToRender={3}
        renderItem={renderPage}
        ListHeaderComponent={header}
        contentContainerStyle={[styles.list, { paddingBottom }]}
      />
    </Screen>
  );
}

function listSizedPages({ pages, pageSize }) {
  return pages.map((page) => ({ ...page, pageSize }));
}

const styles = StyleSheet.create({
  list: { gap: SPACING.lg, paddingTop: SPACING.sm },
  item: { alignItems: 'center', gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
