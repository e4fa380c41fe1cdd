import { useTranslation } from 'react-i18next';
import { useSupport } from '../../hooks/settings/useSupport.js';
import ListRow from '../common/lists/ListRow.js';
import ListSection from '../common/lists/ListSection.js';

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
