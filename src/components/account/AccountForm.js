import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUpdateDisplayName } from '../../hooks/account/useAccount.js';
import { useSignOut } from '../../hooks/account/useSignOut.js';
import { useDiscardGuard } from '../../hooks/common/useDiscardGuard.js';
import Avatar from '../common/Avatar.js';
import Button from '../common/controls/Button.js';
import FormScreen from '../common/forms/FormScreen.js';
import ListRow from '../common/lists/ListRow.js';
import ListSection from '../common/lists/ListSection.js';
import RowContent from '../common/lists/RowContent.js';
import DisplayNameField from './DisplayNameField.js';
import DownloadProgress from './DownloadProgress.js';

export default function AccountForm({ account }) {
  const { t } = useTranslation();
  const savedName = account.displayName ?? '';
  const [typedName, setTypedName] = useState(null);
  const displayName = typedName ?? savedName;
  const nameMutation = useUpdateDisplayName();
  const signOutMutation = useSignOut();
  const { closeForm } = useDiscardGuard(displayName !== savedName);

  function changeName(text) {
    nameMutation.clearError();
    setTypedName(text);
  }

  function saveName() {
    nameMutation.mutate(displayName, { onSuccess: closeForm });
  }

  return (
    <FormScreen
      title={t('account.title')}
      footer={
        <Button
          label={t('common.save')}
          disabled={displayName === savedName}
          isLoading={nameMutation.isPending}
          onPress={saveName}
        />
      }
    >
      <ListSection>
        <RowContent
          leading={<Avatar name={savedName || account.email} />}
          title={t('account.signedIn')}
          subtitle={account.email}
        />
      </ListSection>
      <DisplayNameField
        error={nameMutation.getFieldError('displayName')}
        value={displayName}
        autoComplete="given-name"
        onChangeText={changeName}
        onSubmitEditing={saveName}
      />
      <ListSection>
        <ListRow
          icon="phone-portrait-outline"
          title={t('devices.title')}
          subtitle={t('devices.rowHint')}
          href="/devices"
        />
        <ListRow
          icon="mail-outline"
          title={t('emailChange.title')}
          subtitle={t('emailChange.rowHint')}
          href="/change-email"
        />
        <ListRow
          icon="log-out-outline"
          title={t('account.signOut')}
          subtitle={t('account.signOutHint')}
          disabled={signOutMutation.isPending}
          onPress={() => signOutMutation.mutate()}
        />
      </ListSection>
      <DownloadProgress mutation={signOutMutation} />
    </FormScreen>
  );
}
