import { useTranslation } from 'react-i18next';
import ChildScreen from '../src/components/children/ChildScreen.js';
import Screen from '../src/components/common/Screen.js';
import OnThisDayList from '../src/components/onThisDay/OnThisDayList.js';

export default function OnThisDayRoute() {
  const { t } = useTranslation();
  return (
    <ChildScreen>
      {(child) => (
        <Screen title={t('onThisDay.title')}>
          <OnThisDayList child={child} />
        </Screen>
      )}
    </ChildScreen>
  );
}
