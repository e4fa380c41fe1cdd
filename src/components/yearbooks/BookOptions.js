import { useTranslation } from 'react-i18next';
import { useSetCaptions, useSetPrivateMemories } from '../../hooks/useYearbooks.js';
import SwitchRow from '../common/lists/SwitchRow.js';

export default function BookOptions({ yearbook }) {
  const { t } = useTranslation();
  const captionsMutation = useSetCaptions();
  const privateMutation = useSetPrivateMemories();
  const { record, hasCaptions, includesPrivate, omittedMemoryCount } = yearbook;

  return (
    <>
      <SwitchRow
        icon="text-outline"
        title={t('yearbook.captions')}
        subtitle={t('yearbook.captionsHint')}
        value={hasCaptions}
        onChange={(value) => captionsMutation.mutate({ id: record.id, hasCaptions: value })}
      />
      {(includesPrivate || omittedMemoryCount > 0) && (
        <SwitchRow
          icon="lock-closed-outline"
          title={t('yearbook.privateMemories')}
          subtitle={t('yearbook.privateMemoriesHint', { count: omittedMemoryCount })}
          value={includesPrivate}
          onChange={(isIncluded) => privateMutation.mutate({ id: record.id, isIncluded })}
        />
      )}
    </>
  );
}
