import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useToday } from '../../hooks/common/useToday.js';
import { useHasLetterDraft, useLetters } from '../../hooks/letters/useLetters.js';
import { useFeatureGate } from '../../hooks/premium/useFeatureGate.js';
import { FLOATING_BUTTON_INSET, SPACING } from '../../utils/theme.js';
import AppText from '../common/AppText.js';
import FloatingAddButton from '../common/controls/FloatingAddButton.js';
import CardList from '../common/lists/CardList.js';
import Screen from '../common/screens/Screen.js';
import MessageView from '../common/status/MessageView.js';
import Notice from '../common/status/Notice.js';
import QueryView from '../common/status/QueryView.js';
import LetterRow from './LetterRow.js';
import MissingKeyNotice from './MissingKeyNotice.js';

export default function LetterList({ child }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const today = useToday();
  const lettersQuery = useLetters(child.id);
  const hasDraft = useHasLetterDraft(child.id) && child.canManage;
  const requireFeature = useFeatureGate(child);
  const letters = lettersQuery.data ?? [];
  const keylessCount = letters.filter(({ hasKey }) => !hasKey).length;

  const openForm = () => router.navigate(`/letter/form?childId=${child.id}`);
  const startLetter = () => requireFeature('letters', openForm);

  function renderRow(row) {
    if (row.status) return <LetterRow letter={row} childName={child.name} today={today} />;
    return (
      <AppText role="heading" variant="overline" color="textMuted" style={styles.heading}>
        {t(`letters.${row.id}`)}
      </AppText>
    );
  }

  const notices = (
    <>
      {keylessCount > 0 && (
        <MissingKeyNotice message={t('recoveryCode.missing', { count: keylessCount })} />
      )}
      {hasDraft && (
        <Notice
          icon="create-outline"
          message={t('letters.draftWaiting')}
          action={{ label: t('letters.continueDraft'), onPress: openForm }}
        />
      )}
    </>
  );
  const emptyView = (
    <MessageView
      icon="mail-outline"
      title={t('letters.emptyTitle')}
      message={t(child.canManage ? 'letters.emptyMessage' : 'owners.lettersOnly', {
        name: child.name,
      })}
      action={child.canManage && { label: t('letters.write'), onPress: startLetter }}
    />
  );

  return (
    <Screen title={t('letters.title')}>
      <CardList
        items={listRows(letters)}
        renderCard={renderRow}
        header={(keylessCount > 0 || hasDraft) && notices}
        footer={
          <QueryView query={lettersQuery}>{() => letters.length === 0 && emptyView}</QueryView>
        }
        bottomInset={insets.bottom + FLOATING_BUTTON_INSET}
      />
      {letters.length > 0 && child.canManage && (
        <FloatingAddButton
          label={t('letters.write')}
          bottomInset={insets.bottom}
          onPress={startLetter}
        />
      )}
    </Screen>
  );
}

/** Returns the unlocked letters, latest first, and then the locked ones, each under a heading row. */
function listRows(letters) {
  const groups = {
    openHeading: letters.filter(({ status }) => status !== 'locked').reverse(),
    lockedHeading: letters.filter(({ status }) => status === 'locked'),
  };
  return Object.entries(groups).flatMap(([id, group]) =>
    group.length > 0 ? [{ id }, ...group] : [],
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: SPACING.sm, paddingLeft: SPACING.sm } });
