import { useTranslation } from 'react-i18next';
import { NO_ERROR_DIALOG } from '../../hooks/common/useServiceMutation.js';
import { useChangeMemberRole, useRemoveMember } from '../../hooks/family/useMembers.js';
import { getErrorMessage } from '../../utils/errors.js';
import ListRow from '../common/lists/ListRow.js';
import ListSection from '../common/lists/ListSection.js';
import BottomSheet from '../common/overlays/BottomSheet.js';
import RoleField from './RoleField.js';

/**
 * An owner's actions on a member or a pending invite. `removalDialog` holds the texts of the
 * confirmation, and `children` precede the role. `getRoleDialog(role)` returns the confirmation
 * that a change to `role` needs, or null.
 */
export default function MemberSheet({
  sheetRef,
  title,
  member,
  roles,
  getRoleDialog,
  removalDialog,
  children,
}) {
  const { t } = useTranslation();
  const roleMutation = useChangeMemberRole(NO_ERROR_DIALOG);
  // A confirmation closes the sheet, so a failure needs the error dialog.
  const confirmedRoleMutation = useChangeMemberRole();
  const removeMutation = useRemoveMember();

  async function changeRole(role) {
    if (role === member.role) return;
    const dialogOptions = getRoleDialog?.(role);
    if (!dialogOptions) {
      roleMutation.mutate({ member, role });
      return;
    }
    await sheetRef.current.closeSheet();
    confirmedRoleMutation.mutate({ member, role, dialogOptions });
  }

  async function confirmRemoval() {
    await sheetRef.current.closeSheet();
    const dialogOptions = { icon: 'person-remove-outline', isDestructive: true, ...removalDialog };
    removeMutation.mutate({ member, dialogOptions });
  }

  return (
    <BottomSheet ref={sheetRef} title={title} onClose={roleMutation.reset}>
      {children}
      <RoleField
        value={roleMutation.isPending ? roleMutation.variables.role : member.role}
        error={roleMutation.error && getErrorMessage(t, roleMutation.error)}
        roles={roles}
        onChange={changeRole}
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
