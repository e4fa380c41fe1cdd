import { useTranslation } from 'react-i18next';
import { useFamily, useFamilyRefresh, useTransferChild } from '../../hooks/family/useMembers.js';
import { formatMemberName } from '../../utils/memberFormatters.js';
import DownloadProgress from '../account/DownloadProgress.js';
import ListRow from '../common/lists/ListRow.js';
import ListSection from '../common/lists/ListSection.js';

/** Offers the primary owner, before a deletion, to hand `child` over to another owner. */
export default function TransferOffer({ child }) {
  const { t } = useTranslation();
  useFamilyRefresh(child);
  const members = useFamily(child.id).data?.members ?? [];
  const transferMutation = useTransferChild(child);
  const otherOwners = members.filter((member) => member.role === 'owner' && !member.isCurrentUser);
  if (otherOwners.length === 0) return null;
  if (transferMutation.isDownloading) return <DownloadProgress mutation={transferMutation} />;

  return (
    <ListSection>
      {otherOwners.map((member) => (
        <ListRow
          key={member.id}
          icon="swap-horizontal-outline"
          title={t('owners.offer', { name: child.name, memberName: formatMemberName(t, member) })}
          subtitle={t('owners.offerHint')}
          disabled={transferMutation.isPending}
          onPress={() => transferMutation.mutate(member)}
        />
      ))}
    </ListSection>
  );
}
