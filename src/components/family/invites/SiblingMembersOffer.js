import { useTranslation } from 'react-i18next';
import { useSiblingMembers } from '../../../hooks/family/useSiblingMembers.js';
import ListRow from '../../common/lists/ListRow.js';
import ListSection from '../../common/lists/ListSection.js';

export default function SiblingMembersOffer({ child, disabled }) {
  const { t } = useTranslation();
  const members = useSiblingMembers(child.id);
  if (members.length === 0) return null;

  return (
    <ListSection>
      <ListRow
        icon="people-outline"
        title={t('siblingMembers.title')}
        subtitle={t('siblingMembers.hint')}
        disabled={disabled}
        href={`/sibling-members?childId=${child.id}`}
      />
    </ListSection>
  );
}
