import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDirectorySaving } from '../../hooks/backup/useDirectorySaving.js';
import {
  useBookLayout,
  useExportYearbook,
  usePaperSize,
  useShopCoverLayout,
} from '../../hooks/useYearbooks.js';
import AppText from '../common/AppText.js';
import Button from '../common/controls/Button.js';
import ChipGroup from '../common/controls/ChipGroup.js';
import ChipField from '../common/forms/ChipField.js';
import FormScreen from '../common/forms/FormScreen.js';
import TextField from '../common/forms/TextField.js';
import ProgressPanel from '../common/status/ProgressPanel.js';
import BookPage from './BookPage.js';

const EDITIONS = ['shopPages', 'shopCover'];
const SAMPLE_PAGE_WIDTH = 200;
const SAMPLE_COVER_WIDTH = 288;
const UNITS = ['mm', 'in'];
const EMPTY_LENGTHS = { width: '', height: '', spineWidth: '' };

export default function PrintShopForm({ yearbook }) {
  const { id } = yearbook.record;
  const { t } = useTranslation();
  const [edition, setEdition] = useState('shopPages');
  const { pages, pageSize } = useBookLayout(yearbook, 'shop');
  const mutation = useExportYearbook();
  const { canSaveToDirectory } = useDirectorySaving();
  const [values, setValues] = useState(EMPTY_LENGTHS);
  const coverSize = { unit: usePaperSize() === 'letter' ? 'in' : 'mm', ...values };
  const coverLayout = useShopCoverLayout(yearbook.cover, coverSize);

  function updateValues(changes) {
    mutation.clearError();
    setValues((current) => ({ ...current, ...changes }));
  }

  function exportPdf({ savesToDirectory }) {
    mutation.mutate({ id, edition, coverSize, savesToDirectory });
  }

  const pagesStep = (
    <>
      <View aria-hidden style={styles.sample}>
        <BookPage
          elements={pages.find(({ chapter }) => chapter).elements}
          pageSize={pageSize}
          width={SAMPLE_PAGE_WIDTH}
        />
      </View>
      <AppText>{t('yearbook.shop.pagesMessage', { count: pages.length })}</AppText>
      <Button
        variant="secondary"
        icon="book-outline"
        label={t('yearbook.previewPages')}
        onPress={() => router.navigate(`/yearbook/preview?id=${id}&format=shop`)}
      />
    </>
  );

  const coverStep = (
    <>
      <View aria-hidden style={styles.sample}>
        <BookPage
          elements={coverLayout.pages[0].elements}
          pageSize={coverLayout.pageSize}
          width={SAMPLE_COVER_WIDTH}
        />
      </View>
      <AppText>{t('yearbook.shop.coverMessage')}</AppText>
      <ChipField
        label={t('yearbook.shop.unit')}
        options={UNITS.map((value) => ({ value, label: t(`yearbook.shop.units.${value}`) }))}
        value={coverSize.unit}
        onChange={(unit) => updateValues({ unit })}
      />
      {Object.keys(EMPTY_LENGTHS).map((field) => (
        <TextField
          key={field}
          label={t(`yearbook.shop.${field}`)}
          inputMode="decimal"
          value={values[field]}
          error={mutation.getFieldError(field)}
          onChangeText={(text) => updateValues({ [field]: text })}
        />
      ))}
    </>
  );

  const footer = mutation.isPending ? (
    <ProgressPanel label={t('yearbook.exporting')} mutation={mutation} />
  ) : (
    <Button
      icon="share-outline"
      label={t(`yearbook.shop.exports.${edition}`)}
      onPress={() => exportPdf({ savesToDirectory: false })}
    />
  );

  return (
    <FormScreen title={t('yearbook.shop.title')} footer={footer}>
      <ChipGroup
        label={t('yearbook.shop.subtitle')}
        options={EDITIONS.map((value) => ({ value, label: t(`yearbook.shop.steps.${value}`) }))}
        value={edition}
        onChange={setEdition}
      />
      {edition === 'shopPages' ? pagesStep : coverStep}
      {canSaveToDirectory && (
        <Button
          variant="text"
          label={t('yearbook.saveToDirectory')}
          disabled={mutation.isPending}
          onPress={() => exportPdf({ savesToDirectory: true })}
        />
      )}
    </FormScreen>
  );
}

const styles = StyleSheet.create({ sample: { alignItems: 'center' } });
