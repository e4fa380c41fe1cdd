import { useTranslation } from 'react-i18next';
import AccountScreen from '../src/components/account/AccountScreen.js';
import DeviceList from '../src/components/account/DeviceList.js';

export default function DevicesRoute() {
  const { t } = useTranslation();
  return <AccountScreen title={t('devices.title')}>{() => <DeviceList />}</AccountScreen>;
}
