import { Redirect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../../src/components/common/AppText.js';
import Icon from '../../src/components/common/Icon.js';
import SearchWordsProvider from '../../src/components/search/SearchWordsProvider.js';
import { useSelectedChild } from '../../src/hooks/children/useChildren.js';
import { usePalette } from '../../src/hooks/common/usePalette.js';
import { SPACING } from '../../src/utils/theme.js';

const TAB_BAR_HEIGHT = 60;
const TABS = [
  { name: 'index', titleKey: 'tabs.timeline', icon: 'home' },
  { name: 'collections', titleKey: 'tabs.collections', icon: 'grid' },
  { name: 'family', titleKey: 'tabs.family', icon: 'people' },
  { name: 'settings', titleKey: 'tabs.settings', icon: 'settings' },
];

export default function TabNavigator() {
  const { t } = useTranslation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const child = useSelectedChild();
  if (!child) return <Redirect href="/onboarding" />;

  const tabBarStyle = [
    styles.tabBar,
    { height: TAB_BAR_HEIGHT + insets.bottom, backgroundColor: palette.surface },
  ];

  return (
    <SearchWordsProvider>
      <Tabs screenOptions={{ headerShown: false, tabBarLabelPosition: 'below-icon', tabBarStyle }}>
        {TABS.map(({ name, titleKey, icon }) => (
          <Tabs.Screen key={name} name={name} options={createTabOptions(t(titleKey), icon)} />
        ))}
      </Tabs>
    </SearchWordsProvider>
  );
}

function createTabOptions(title, icon) {
  const getColor = (isFocused) => (isFocused ? 'accent' : 'textMuted');
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <Icon name={focused ? icon : `${icon}-outline`} size={22} color={getColor(focused)} />
    ),
    tabBarLabel: ({ focused }) => (
      <AppText
        variant="caption"
        weight="semiBold"
        color={getColor(focused)}
        allowFontScaling={false}
        style={styles.label}
      >
        {title}
      </AppText>
    ),
  };
}

const styles = StyleSheet.create({
  tabBar: { paddingTop: SPACING.xs, borderTopWidth: 0 },
  // The negative margin lets "Inställningar" use the tab's padding on a 320-point screen.
  label: { marginHorizontal: -SPACING.sm, letterSpacing: -0.3 },
});
