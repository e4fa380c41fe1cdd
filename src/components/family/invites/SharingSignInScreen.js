import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import ScrollScreen from '../../common/screens/ScrollScreen.js';
import MessageView from '../../common/status/MessageView.js';

/**
 * Signing in leaves sync off, so nothing is uploaded before the form has asked what to share.
 * `account` is undefined while it loads.
 */
export default function SharingSignInScreen({ child, account }) {
  const { t } = useTranslation();

  return (
    <ScrollScreen title={t('invite.title')}>
      {account === null && (
        <MessageView
          icon="people-outline"
          title={t('invite.signInTitle')}
          message={t('invite.signInMessage', { name: child.name })}
          action={{ label: t('signIn.title'), onPress: () => router.navigate('/sign-in') }}
        />
      )}
    </ScrollScreen>
  );
}
