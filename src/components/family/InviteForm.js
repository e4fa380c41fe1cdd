import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSyncStatus } from '../../hooks/useSync.js';
import DisplayNameField from '../account/DisplayNameField.js';
import Button from '../common/Button.js';
import FormScreen from '../common/FormScreen.js';
import Notice from '../common/Notice.js';
import ProgressPanel from '../common/ProgressPanel.js';
import RadioField from '../common/RadioField.js';
import RoleField from './RoleField.js';

const VISIBILITY_ICONS = { shared: 'people-outline', private: 'lock-closed-outline' };

/** `mutation` is `useCreateInvite`. */
export default function InviteForm({ child, account, mutation }) {
  const { t } = useTranslation();
  const { isEnabled: isSyncEnabled, uploadProgress } = useSyncStatus();
  const [role, setRole] = useState('viewer');
  const [earlierVisibility, setEarlierVisibility] = useState(null);
  const [displayName, setDisplayName] = useState(account.displayName ?? '');
  const isFirstInvite = !child.sharedCloud;

  const visibilityOptions = Object.entries(VISIBILITY_ICONS).map(([value, icon]) => ({
    value,
    icon,
    title: t(`invite.earlierOptions.${value}`),
    subtitle: t(`invite.earlierHints.${value}`),
  }));

  // An invite that is being prepared must not finish with a choice that the form no longer shows.
  function changeChoice(setValue, value) {
    if (mutation.isPending) return;
    mutation.clearError();
    setValue(value);
  }

  function submitForm() {
    mutation.mutate({
      childId: child.id,
      role,
      displayName,
      earlierVisibility: isFirstInvite ? earlierVisibility : null,
    });
  }

  return (
    <FormScreen
      title={t('invite.title')}
      footer={
        mutation.isPending ? (
          <ProgressPanel
            label={t('invite.preparing')}
            mutation={{ ...mutation, progress: uploadProgress ?? 0 }}
          />
        ) : (
          <Button
            label={t(isSyncEnabled ? 'invite.submit' : 'invite.syncAndSubmit')}
            onPress={submitForm}
          />
        )
      }
    >
      {!isSyncEnabled && (
        <Notice
          icon="cloud-upload-outline"
          message={t('invite.syncNotice', { email: account.email })}
        />
      )}
      <RoleField value={role} onChange={(value) => changeChoice(setRole, value)} />
      {isFirstInvite && (
        <RadioField
          label={t('invite.earlierMemories')}
          hint={t('invite.newMemoriesHint')}
          error={mutation.getFieldError('earlierVisibility')}
          options={visibilityOptions}
          value={earlierVisibility}
          onChange={(value) => changeChoice(setEarlierVisibility, value)}
        />
      )}
      <DisplayNameField
        placeholder={t('invite.namePlaceholder')}
        error={mutation.getFieldError('displayName')}
        value={displayName}
        onChangeText={setDisplayName}
      />
    </FormScreen>
  );
}
