import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import DisplayNameField from '../../account/DisplayNameField.js';
import RoleField from '../RoleField.js';
import EarlierMemoriesField from './EarlierMemoriesField.js';
import SharingFormScreen from './SharingFormScreen.js';
import SiblingMembersOffer from './SiblingMembersOffer.js';
import { updateField } from './updateField.js';

/** `mutation` is `useCreateInvite`. */
export default function InviteForm({ child, account, mutation }) {
  const { t } = useTranslation();
  const [role, setRole] = useState('viewer');
  const [earlierVisibility, setEarlierVisibility] = useState(null);
  const [displayName, setDisplayName] = useState(account.displayName ?? '');
  const isFirstInvite = !child.sharedCloud;

  function submitForm() {
    mutation.mutate({
      childId: child.id,
      role,
      displayName,
      earlierVisibility: isFirstInvite ? earlierVisibility : null,
    });
  }

  return (
    <SharingFormScreen textKey="invite" account={account} mutation={mutation} onSubmit={submitForm}>
      <SiblingMembersOffer child={child} disabled={mutation.isPending} />
      <RoleField value={role} onChange={(value) => updateField(mutation, setRole, value)} />
      {isFirstInvite && (
        <EarlierMemoriesField
          error={mutation.getFieldError('earlierVisibility')}
          value={earlierVisibility}
          onChange={(value) => updateField(mutation, setEarlierVisibility, value)}
        />
      )}
      <DisplayNameField
        placeholder={t('invite.namePlaceholder')}
        error={mutation.getFieldError('displayName')}
        value={displayName}
        onChangeText={(text) => updateField(mutation, setDisplayName, text)}
      />
    </SharingFormScreen>
  );
}
