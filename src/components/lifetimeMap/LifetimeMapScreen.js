import { Stack } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useLifetimeMap } from '../../hooks/useLifetimeMap.js';
import Screen from '../common/screens/Screen.js';
import QueryView from '../common/status/QueryView.js';
import LifetimeMap from './LifetimeMap.js';

// From iOS 26, a swipe to the right anywhere on the screen goes back, which competes with the slider.
const SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

export default function LifetimeMapScreen({ child }) {
  const { t } = useTranslation();
  const mapQuery = useLifetimeMap(child.id);

  return (
    <Screen title={t('lifetimeMap.title')}>
      <Stack.Screen options={SCREEN_OPTIONS} />
      <QueryView query={mapQuery}>{(map) => <LifetimeMap child={child} map={map} />}</QueryView>
    </Screen>
  );
}
