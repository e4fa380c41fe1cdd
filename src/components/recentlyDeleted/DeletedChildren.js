import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../utils/errors.js';
import { getRecoveryAction } from '../children/getRecoveryAction.js';
import Notice from '../common/status/Notice.js';
import DeletedChildCard from './DeletedChildCard.js';

/** `query` is `useDeletedChildren`. Its failure does not hide the deleted memories, which are local. */
export default function DeletedChildren({ query }) {
  const { t } = useTranslation();
  if (query.isError) {
    return (
      <Notice
        icon="cloud-offline-outline"
        color="textMuted"
        message={t('deletedChildren.unavailable', { reason: getErrorMessage(t, query.error) })}
        action={getRecoveryAction(t, query)}
      />
    );
  }
  return query.data?.map((child) => <DeletedChildCard key={child.id} child={child} />);
}
