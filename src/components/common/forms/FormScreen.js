import { useCallback, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../../utils/theme.js';
import FooterBar from '../screens/FooterBar.js';
import Screen from '../screens/Screen.js';
import { FormScrollContext } from './FormScrollContext.js';

/** A scrolling form whose `footer` and focused input stay above the keyboard. */
export default function FormScreen({ footer, children, ...screenProps }) {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);

  const scrollToField = useCallback((field) => {
    field.measureLayout(contentRef.current, (left, top) =>
      scrollViewRef.current?.scrollTo({ y: top - SPACING.lg }),
    );
  }, []);

  return (
    <Screen {...screenProps}>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={footerHeight - insets.bottom + SPACING.xl}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
      >
        <View ref={contentRef} collapsable={false} style={styles.content}>
          <FormScrollContext value={scrollToField}>{children}</FormScrollContext>
        </View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ closed: 0, opened: insets.bottom }}>
        <FooterBar onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
          {footer}
        </FooterBar>
      </KeyboardStickyView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: 20, padding: SPACING.lg } });
