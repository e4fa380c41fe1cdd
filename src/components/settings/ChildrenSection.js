import { useTranslation } from 'react-i18next';
import { useChildren, useStartAddChild } from '../../hooks/children/useChildren.js';
import ChildAvatar from '../children/ChildAvatar.js';
import ListRow from '../common/lists/ListRow.js';
import ListSection from '../common/lists/ListSection.js';

export default function ChildrenSection() {
  const { t } = useTranslation();
  const ownedChildren = useChildren().filter((child) => child.canManage);
  const addMutation = useStartAddChild();

  return (
    <ListSection title={t('child.sectionTitle')}>
      {ownedChildren.map((child) => (
        <ListRow
          key={child.id}
          leading={<ChildAvatar child={child} />}
          title={child.name}
          subtitle={t('child.bornOn', { date: child.birthDate })}
          href={`/child/form?childId=${child.id}`}
        />
      ))}
      <ListRow icon="add" title={t('child.add')} onPress={addMutation.mutate} />
    </ListSection>
  );
}
