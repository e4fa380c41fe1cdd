import { useTranslation } from 'react-i18next';
import { useDevices, useSignOutDevice } from '../../hooks/account/useDevices.js';
import TextCard from '../common/cards/TextCard.js';
import Icon from '../common/Icon.js';
import ListRow from '../common/lists/ListRow.js';
import ListSection from '../common/lists/ListSection.js';
import RowContent from '../common/lists/RowContent.js';
import ScrollScreen from '../common/screens/ScrollScreen.js';
import QueryView from '../common/status/QueryView.js';

export default function DeviceList() {
  const { t } = useTranslation();
  const devicesQuery = useDevices();

  return (
    <ScrollScreen title={t('devices.title')}>
      <QueryView query={devicesQuery}>
        {(devices) => (
          <>
            <ListSection>
              {devices.map((device) => (
                <DeviceRow key={device.id} device={device} />
              ))}
            </ListSection>
            <TextCard
              icon="help-circle-outline"
              title={t('devices.lostTitle')}
              text={t('devices.lostText')}
            />
          </>
        )}
      </QueryView>
    </ScrollScreen>
  );
}

function DeviceRow({ device }) {
  const { t } = useTranslation();
  const signOutMutation = useSignOutDevice();
  const name = device.name ?? t('devices.unnamed');

  if (device.isCurrent) {
    return (
      <RowContent
        icon="phone-portrait-outline"
        color="success"
        title={name}
        subtitle={t('devices.current')}
      />
    );
  }
  return (
    <ListRow
      icon="phone-portrait-outline"
      title={name}
      subtitle={t('devices.lastSeen', { timestamp: device.lastSeenAt })}
      trailing={<Icon name="log-out-outline" color="danger" />}
      disabled={signOutMutation.isPending}
      onPress={() => signOutMutation.mutate({ id: device.id, name })}
    />
  );
}
