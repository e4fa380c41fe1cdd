import { useTranslation } from 'react-i18next';
import AccountSection from '../../src/components/account/AccountSection.js';
import AppLockSection from '../../src/components/appLock/AppLockSection.js';
import BackupSection from '../../src/components/backup/BackupSection.js';
import TabScreen from '../../src/components/common/screens/TabScreen.js';
import PremiumCoverageNotice from '../../src/components/premium/PremiumCoverageNotice.js';
import PremiumStatusCard from '../../src/components/premium/PremiumStatusCard.js';
import AboutSection from '../../src/components/settings/AboutSection.js';
import ChildrenSection from '../../src/components/settings/ChildrenSection.js';
import JournalSection from '../../src/components/settings/JournalSection.js';
import PreferencesSection from '../../src/components/settings/PreferencesSection.js';

export default function SettingsRoute() {
  const { t } = useTranslation();

  return (
    <TabScreen title={t('tabs.settings')}>
      <PremiumStatusCard />
      <PremiumCoverageNotice />
      <AccountSection />
      <ChildrenSection />
      <PreferencesSection />
      <AppLockSection />
      <BackupSection />
      <JournalSection />
      <AboutSection />
    </TabScreen>
  );
}
