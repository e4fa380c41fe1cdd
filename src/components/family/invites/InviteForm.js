import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import DisplayNameField from '../../account/DisplayNameField.js';
import { changeChoice } from '../changeChoice.js';
import RoleField from '../RoleField.js';
import EarlierMemoriesField from './EarlierMemoriesField.js';
import SharingFormScreen from './SharingFormScreen.js';
import SiblingMembersOffer from './SiblingMembersOffer.js';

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
      <RoleField value={role} onChange={(value) => changeChoice(mutation, setRole, value)} />
      {isFirstInvite && (
        <EarlierMemoriesField
          error={mutation.getFieldError('earlierVisibility')}
          value={earlierVisibility}
          onChange={(value) => changeChoice(mutation, setEarlierVisibility, value)}
        />
      )}
      <DisplayNameField
        placeholder={t('invite.namePlaceholder')}
        error={mutation.getFieldError('displayName')}
        value={displayName}
        onChangeText={(text) => changeChoice(mutation, setDisplayName, text)}
      />
    </SharingFormScreen>
  );
}
