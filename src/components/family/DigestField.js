import { DIGEST_FREQUENCIES } from '@minnebo/domain/family/digest.js';
import { useTranslation } from 'react-i18next';
import RadioField from '../common/forms/RadioField.js';

export default function DigestField(props) {
  const { t } = useTranslation();
  const options = DIGEST_FREQUENCIES.map((value) => ({
    value,
    title: t(`digest.frequencies.${value}`),
  }));

  return (
    <RadioField label={t('digest.title')} hint={t('digest.hint')} options={options} {...props} />
  );
}
