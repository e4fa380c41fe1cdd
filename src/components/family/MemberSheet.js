import { useTranslation } from 'react-i18next';
import { useChangeMemberRole, useRemoveMember } from '../../hooks/useMembers.js';
import { NO_ERROR_DIALOG } from '../../hooks/useServiceMutation.js';
import { showDialog } from '../../store/dialog.js';
import { getErrorMessage } from '../../utils/errors.js';
import BottomSheet from '../common/BottomSheet.js';
import ListRow from '../common/ListRow.js';
import ListSection from '../common/ListSection.js';
import RoleField from './RoleField.js';

/**
 * The owner's actions on a member or a pending invite. `removalDialog` holds the texts of the
 * confirmation, and `children` precede the role.
 */
export default function MemberSheet({ sheetRef, title, member, removalDialog, children }) {
  const { t } = useTranslation();
  const roleMutation = useChangeMemberRole(NO_ERROR_DIALOG);
  const removeMutation = useRemoveMember();

  async function confirmRemoval() {
    await sheetRef.current.closeSheet();
    const options = { icon: 'person-remove-outline', isDestructive: true, ...removalDialog };
    if (await showDialog(options)) removeMutation.mutate(member);
  }

  return (
    <BottomSheet ref={sheetRef} title={title} onClose={roleMutation.reset}>
      {children}
      <RoleField
        value={roleMutation.isPending ? roleMutation.variables.role : member.role}
        error={roleMutation.error && getErrorMessage(t, roleMutation.error)}
        onChange={(role) => roleMutation.mutate({ member, role })}
      />
      <ListSection>
        <ListRow
          icon="person-remove-outline"
          color="danger"
          title={removalDialog.confirmLabel}
          onPress={confirmRemoval}
        />
      </ListSection>
    </BottomSheet>
  );
}
