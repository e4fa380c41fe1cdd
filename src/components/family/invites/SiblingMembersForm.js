import { getSiblingRole } from '@minnebo/domain/permissions.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useAddSiblingMembers,
  useSiblingMembers,
} from '../../../hooks/family/useSiblingMembers.js';
import { listIds } from '../../../utils/collections.js';
import { formatMemberName } from '../../../utils/memberFormatters.js';
import Field from '../../common/forms/Field.js';
import ListSection from '../../common/lists/ListSection.js';
import RowContent from '../../common/lists/RowContent.js';
import SwitchRow from '../../common/lists/SwitchRow.js';
import EarlierMemoriesField from './EarlierMemoriesField.js';
import SharingFormScreen from './SharingFormScreen.js';
import { updateField } from './updateField.js';

export default function SiblingMembersForm({ child, account }) {
  const { t } = useTranslation();
  const members = useSiblingMembers(child.id);
  const mutation = useAddSiblingMembers();
  const [selection, setSelection] = useState({});
  const [earlierVisibility, setEarlierVisibility] = useState(null);

  function submitForm() {
    const membershipIds = listIds(members).filter((id) => selection[id]);
    mutation.mutate({
      childId: child.id,
      membershipIds,
      earlierVisibility: child.sharedCloud ? null : earlierVisibility,
    });
  }

  return (
    <SharingFormScreen
      textKey="siblingMembers"
      account={account}
      mutation={mutation}
      onSubmit={submitForm}
    >
      <Field
        label={t('siblingMembers.label', { name: child.name })}
        hint={members.some(({ role }) => role === 'owner') && t('siblingMembers.ownerHint')}
        error={mutation.getFieldError('membershipIds')}
      >
        <ListSection>
          {members.map((member) => (
            <SwitchRow
              key={member.id}
              title={formatMemberName(t, member)}
              subtitle={t(`family.roles.${getSiblingRole(member.role)}`)}
              value={Boolean(selection[member.id])}
              onChange={(value) =>
                updateField(mutation, setSelection, { ...selection, [member.id]: value })
              }
            />
          ))}
          {members.length === 0 && <RowContent title={t('siblingMembers.empty')} />}
        </ListSection>
      </Field>
      {!child.sharedCloud && (
        <EarlierMemoriesField
          error={mutation.getFieldError('earlierVisibility')}
          value={earlierVisibility}
          onChange={(value) => updateField(mutation, setEarlierVisibility, value)}
        />
      )}
    </SharingFormScreen>
  );
}
