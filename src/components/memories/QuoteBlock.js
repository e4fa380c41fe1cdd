import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../hooks/common/usePalette.js';
import { formatQuote } from '../../utils/formatters.js';
import { getTint, SPACING } from '../../utils/theme.js';
import AppText from '../common/AppText.js';
import MarkedText from '../search/MarkedText.js';

export default function QuoteBlock({ text, ...textProps }) {
  const { t } = useTranslation();
  const palette = usePalette();

  return (
    <View style={[styles.block, { backgroundColor: getTint(palette.accent) }]}>
      <AppText variant="title" weight="semiBold" {...textProps}>
        <MarkedText text={formatQuote(t, text)} visibleLength={70} />
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { paddingHorizontal: SPACING.xl, paddingVertical: SPACING.xxl },
});
