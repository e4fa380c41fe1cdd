import { useTranslation } from 'react-i18next';
import { useLifetimeMap } from '../../hooks/useLifetimeMap.js';
import QueryView from '../common/QueryView.js';
import Screen from '../common/Screen.js';
import LifetimeMap from './LifetimeMap.js';

export default function LifetimeMapScreen({ child }) {
  const { t } = useTranslation();
  const mapQuery = useLifetimeMap(child.id);

  return (
    <Screen title={t('lifetimeMap.title')}>
      <QueryView query={mapQuery}>{(map) => <LifetimeMap child={child} map={map} />}</QueryView>
    </Screen>
  );
}
