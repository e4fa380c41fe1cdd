import { formatCode } from '@minnebo/domain/crockfordCode.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../../utils/theme.js';
import AppText from '../../common/AppText.js';
import Card from '../../common/cards/Card.js';

export default function InviteCodeCard({ invite: { inviteCode, expiresAt } }) {
  const { t } = useTranslation();

  return (
    <Card isPadded style={styles.card}>
      <AppText variant="overline" color="textMuted">
        {t('invite.code')}
      </AppText>
      <AppText selectable variant="display" color="accent" align="center" style={styles.code}>
        {formatCode(inviteCode)}
      </AppText>
      <AppText variant="small" color="textMuted" align="center">
        {t('invite.validity', { expiresAt })}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: SPACING.xs },
  code: { letterSpacing: 2 },
});
