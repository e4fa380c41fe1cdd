import { getLocalDate } from '@minnebo/domain/calendarDate.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../hooks/common/useToday.js';
import {
  useDeleteLetter,
  useMarkLetterRead,
  useShareText,
} from '../../hooks/letters/useLetters.js';
import { formatAge } from '../../utils/formatters.js';
import { SPACING } from '../../utils/theme.js';
import AppText from '../common/AppText.js';
import EditDeleteBar from '../common/controls/EditDeleteBar.js';
import IconButton from '../common/controls/IconButton.js';
import ScrollScreen from '../common/screens/ScrollScreen.js';
import Notice from '../common/status/Notice.js';
import Envelope from './Envelope.js';
import { formatTimeRemaining } from './formatTimeRemaining.js';
import LetterPaper from './LetterPaper.js';
import MissingKeyNotice from './MissingKeyNotice.js';

export default function LetterDetail({ child, letter }) {
  const deleteMutation = useDeleteLetter();
  const Content = letter.status === 'open' ? OpenLetter : ClosedLetter;
  return (
    <Content child={child} letter={letter} onDelete={() => deleteMutation.mutate(letter.id)} />
  );
}

function OpenLetter({ child, letter, onDelete }) {
  const { t } = useTranslation();
  const shareMutation = useShareText();
  useMarkLetterRead(letter.id);
  const title = letter.title || t('letters.untitled', { name: child.name });
  const writtenDate = getLocalDate(letter.createdAt);
  const shareAction = {
    icon: 'share-outline',
    label: t('letters.share'),
    onPress: () =>
      shareMutation.mutate(
        `${title}\n${t('format.date', { date: writtenDate })}\n\n${letter.body}`,
      ),
  };

  return (
    <ScrollScreen
      title={t('letters.detailTitle')}
      footer={<EditDeleteBar action={shareAction} onDelete={onDelete} />}
    >
      <LetterPaper child={child} title={title} body={letter.body} writtenDate={writtenDate} />
    </ScrollScreen>
  );
}

function ClosedLetter({ child, letter: { status, hasKey, unlockDate }, onDelete }) {
  const { t } = useTranslation();
  const today = useToday();
  const age = formatAge(t, child.birthDate, unlockDate);

  return (
    <ScrollScreen
      title={t('letters.detailTitle')}
      headerAction={
        <IconButton
          icon="trash-outline"
          variant="plain"
          label={t('common.delete')}
          onPress={onDelete}
        />
      }
    >
      <Envelope />
      {status === 'locked' && (
        <View style={styles.lockText}>
          <AppText variant="overline" color="accent" align="center">
            {formatTimeRemaining(t, today, unlockDate)}
          </AppText>
          <AppText role="heading" variant="title" align="center">
            {t('letters.opensOn', { date: unlockDate })}
          </AppText>
          <AppText color="textMuted" align="center">
            {t('letters.lockedMessage', { name: child.name, age })}
          </AppText>
        </View>
      )}
      {!hasKey && <MissingKeyNotice message={t('letters.keylessMessage')} />}
      {status === 'damaged' && (
        <Notice icon="alert-circle-outline" color="danger" message={t('letters.damagedMessage')} />
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  lockText: { gap: SPACING.sm, padding: SPACING.lg },
});
