import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useSelectChild } from '../../hooks/children/useChildren.js';
import ScrollScreen from '../common/screens/ScrollScreen.js';
import MessageView from '../common/status/MessageView.js';

/** Replaces the deletion form for an owner who is not, or is no longer, the primary one. */
export default function PrimaryOwnerOnlyScreen({ child }) {
  const { t } = useTranslation();
  const selectMutation = useSelectChild();
  const openFamily = () =>
    selectMutation.mutate(child.id, { onSuccess: () => router.dismissTo('/family') });

  return (
    <ScrollScreen title={child.name}>
      <MessageView
        icon="people-outline"
        title={t('owners.notPrimaryTitle')}
        message={t('owners.notPrimaryMessage', { name: child.name })}
        action={{ label: t('owners.openFamily'), onPress: openFamily }}
      />
    </ScrollScreen>
  );
}
