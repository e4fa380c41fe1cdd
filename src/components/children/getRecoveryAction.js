import { router } from 'expo-router';

/** Returns the `Button` props for a failed `query` that needs the journal's account and a connection. */
export function getRecoveryAction(t, query) {
  if (['journal_account_required', 'unauthenticated'].includes(query.error.code)) {
    return { label: t('signIn.title'), onPress: () => router.navigate('/sign-in') };
  }
  return { label: t('common.retry'), onPress: () => query.refetch() };
}
