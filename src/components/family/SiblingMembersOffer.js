import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useSiblingMembers } from '../../hooks/useSiblingMembers.js';
import ListRow from '../common/ListRow.js';
import ListSection from '../common/ListSection.js';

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
        onPress={() => router.navigate(`/sibling-members?childId=${child.id}`)}
      />
    </ListSection>
  );
}
