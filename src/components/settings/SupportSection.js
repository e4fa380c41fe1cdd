import { useTranslation } from 'react-i18next';
import { useSupport } from '../../hooks/useSupport.js';
import ListRow from '../common/ListRow.js';
import ListSection from '../common/ListSection.js';

export default function SupportSection() {
  const { t } = useTranslation();
  const { emailAddress, composeEmail } = useSupport();
  if (!emailAddress) return null;

  return (
    <ListSection>
      <ListRow
        icon="mail-outline"
        title={t('support.contact')}
        subtitle={emailAddress}
        onPress={composeEmail}
      />
    </ListSection>
  );
}
