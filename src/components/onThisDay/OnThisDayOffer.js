import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../hooks/common/useToday.js';
import { useDismissOnThisDayOffer } from '../../hooks/useOnThisDay.js';
import { openPremiumSheet } from '../../store/premiumSheet.js';
import { SPACING } from '../../utils/theme.js';
import GradientCard from '../common/cards/GradientCard.js';
import IconButton from '../common/controls/IconButton.js';
import { formatElapsedTime } from './formatElapsedTime.js';

/** Introduces On This Day to a free owner. Once opened or closed, it never appears again. */
export default function OnThisDayOffer({ offer }) {
  const { t } = useTranslation();
  const today = useToday();
  const dismissMutation = useDismissOnThisDayOffer();

  function openOffer() {
    openPremiumSheet('onThisDay');
    dismissMutation.mutate();
  }

  return (
    <View>
      <GradientCard
        accessory={<View style={styles.spacer} />}
        overline={t('onThisDay.title')}
        title={formatElapsedTime(t, offer.date, today)}
        subtitle={t('onThisDay.offer', { count: offer.memoryCount })}
        onPress={openOffer}
      />
      <IconButton
        icon="close"
        variant="overlay"
        label={t('onThisDay.dismissOffer')}
        style={styles.dismissButton}
        onPress={dismissMutation.mutate}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  spacer: { width: SPACING.xl },
  dismissButton: { position: 'absolute', top: SPACING.md, right: SPACING.md },
});
