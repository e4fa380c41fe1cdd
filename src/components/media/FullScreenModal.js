import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '../../hooks/common/usePalette.js';
import { SPACING } from '../../utils/theme.js';
import IconButton from '../common/controls/IconButton.js';

/** A black page for media, with a Close button and `status` floating at the top. */
export default function FullScreenModal({ status, onClose, children }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const topBarPosition = {
    top: insets.top + SPACING.md,
    left: insets.left + SPACING.lg,
    right: insets.right + SPACING.lg,
  };

  return (
    <Modal statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <StatusBar style="light" />
      <GestureHandlerRootView style={[styles.page, { backgroundColor: palette.viewerBackground }]}>
        {children}
        <View style={[styles.topBar, topBarPosition]}>
          <IconButton icon="close" variant="overlay" label={t('common.close')} onPress={onClose} />
          {status}
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  topBar: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
});
