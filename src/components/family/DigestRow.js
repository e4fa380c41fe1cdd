import { DIGEST_FREQUENCIES } from '@minnebo/domain/family/digest.js';
import { useTranslation } from 'react-i18next';
import { useDigestFrequency, useSaveDigestFrequency } from '../../hooks/family/useDigest.js';
import SelectRow from '../common/lists/SelectRow.js';

export default function DigestRow({ childId }) {
  const { t } = useTranslation();
  const query = useDigestFrequency(childId);
  const saveMutation = useSaveDigestFrequency();
  const options = DIGEST_FREQUENCIES.map((value) => ({
    value,
    label: t(`digest.frequencies.${value}`),
  }));

  return (
    <SelectRow
      icon="mail-outline"
      title={t('digest.title')}
      options={options}
      value={query.data}
      onChange={(frequency) => saveMutation.mutate({ childId, frequency })}
    />
  );
}
