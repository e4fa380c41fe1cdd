import { useTranslation } from 'react-i18next';
import ListSection from '../common/ListSection.js';
import SwitchRow from '../common/SwitchRow.js';

/** `isStillShared` is true for a stored memory that the family can have at this moment. */
export default function PrivateSwitch({ value, isStillShared = false, onChange }) {
  const { t } = useTranslation();
  const privateHint = t(isStillShared ? 'hiding.privateHint' : 'composer.privateOn');

  return (
    <ListSection>
      <SwitchRow
        icon={value ? 'lock-closed-outline' : 'people-outline'}
        title={t('memory.private')}
        subtitle={value ? privateHint : t('composer.privateOff')}
        value={value}
        onChange={onChange}
      />
    </ListSection>
  );
}
