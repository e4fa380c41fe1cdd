import { useTranslation } from 'react-i18next';
import ListSection from '../common/lists/ListSection.js';
import SwitchRow from '../common/lists/SwitchRow.js';

export default function PrivateSwitch({ value, onChange }) {
  const { t } = useTranslation();

  return (
    <ListSection>
      <SwitchRow
        icon={value ? 'lock-closed-outline' : 'people-outline'}
        title={t('memory.private')}
        subtitle={t(value ? 'composer.privateOn' : 'composer.privateOff')}
        value={value}
        onChange={onChange}
      />
    </ListSection>
  );
}
