import { Redirect } from 'expo-router';
import { useTranslation } from 'react-i18next';
import ChildFields from '../src/components/children/ChildFields.js';
import Button from '../src/components/common/controls/Button.js';
import FormScreen from '../src/components/common/forms/FormScreen.js';
import ExistingJournalOptions from '../src/components/onboarding/ExistingJournalOptions.js';
import WelcomeHeader from '../src/components/onboarding/WelcomeHeader.js';
import { useChildForm } from '../src/hooks/children/useChildForm.js';
import { useSelectedChild } from '../src/hooks/children/useChildren.js';

export default function OnboardingRoute() {
  const { t } = useTranslation();
  const form = useChildForm();
  const child = useSelectedChild();
  if (child) return <Redirect href="/" />;

  return (
    <FormScreen
      footer={
        <Button
          label={t('onboarding.start')}
          disabled={form.pickMutation.isPending}
          isLoading={form.isSaving}
          onPress={form.saveForm}
        />
      }
    >
      <WelcomeHeader />
      <ChildFields form={form} />
      <ExistingJournalOptions />
    </FormScreen>
  );
}
