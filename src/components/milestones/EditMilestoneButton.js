import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import IconButton from '../common/controls/IconButton.js';

/** Renders only for the owner of a custom `milestone`. */
export default function EditMilestoneButton({ child, milestone }) {
  const { t } = useTranslation();
  if (!milestone?.custom || !child.canManage) return null;

  return (
    <IconButton
      icon="create-outline"
      variant="plain"
      label={t('milestones.editLabel', { title: milestone.title })}
      onPress={() => router.navigate(`/milestone/form?milestoneId=${milestone.id}`)}
    />
  );
}
