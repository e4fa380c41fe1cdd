import { PAPER_SIZES } from '@minnebo/domain/yearbook.js';
import { useTranslation } from 'react-i18next';
import { useUpdateSettings } from '../../hooks/settings/useSettings.js';
import { usePaperSize } from '../../hooks/useYearbooks.js';
import SelectRow from '../common/lists/SelectRow.js';

export default function PaperSizeRow() {
  const { t } = useTranslation();
  const paperSize = usePaperSize();
  const settingsMutation = useUpdateSettings();

  return (
    <SelectRow
      icon="document-outline"
      title={t('yearbook.paperSize')}
      options={Object.keys(PAPER_SIZES).map((value) => ({
        value,
        label: t(`yearbook.paperSizes.${value}`),
      }))}
      value={paperSize}
      onChange={(value) => settingsMutation.mutate({ paperSize: value })}
    />
  );
}
