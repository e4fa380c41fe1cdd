import { COLLECTION_KEYS } from '@minnebo/domain/backupFormat.js';
import { useTranslation } from 'react-i18next';
import { formatList } from '../../utils/formatters.js';
import ListSection from '../common/lists/ListSection.js';
import RowContent from '../common/lists/RowContent.js';
import Notice from '../common/status/Notice.js';
import ContentsCard from './ContentsCard.js';
import MissingMediaCard from './MissingMediaCard.js';

const CHANGE_ICONS = {
  added: 'add',
  madePrivate: 'lock-closed-outline',
  updated: 'refresh-outline',
  addedAsDeleted: 'trash-bin-outline',
  repaired: 'image-outline',
  kept: 'checkmark',
  stillDeleted: 'trash-bin-outline',
};

export default function RestorePreview({ backup: { manifest, contents, changes } }) {
  const { t } = useTranslation();
  const rows = listChangeRows(t, changes);
  const warnings = [
    ...changes.skippedChildNames.map((name) => t('restore.skippedChild', { name })),
    ...changes.duplicateChildNames.map((name) => t('restore.duplicateChild', { name })),
    ...changes.earlyMemoryCounts.map((values) => t('restore.beforeBirth', values)),
  ];

  return (
    <>
      <ContentsCard
        title={t('restore.contents', { date: manifest.exportedAt })}
        contents={contents}
      />
      {rows.length > 0 && (
        <ListSection title={t('restore.changesTitle')}>
          {rows.map(({ name, title }) => (
            <RowContent
              key={name}
              icon={CHANGE_ICONS[name]}
              title={title}
              subtitle={t(`restore.changeHints.${name}`)}
            />
          ))}
        </ListSection>
      )}
      {warnings.length > 0 && <Notice color="warning" message={warnings.join('\n\n')} />}
      {!changes.hasChanges && <Notice message={t('restore.noChanges')} />}
      <MissingMediaCard records={contents.incompleteRecords} message={t('restore.missingMedia')} />
    </>
  );
}

function listChangeRows(t, { typeCounts, counts }) {
  const buildRow = (name, values) => ({ name, title: t(`restore.changes.${name}`, values) });
  return [
    ...Object.entries(typeCounts)
      .filter(([, countsByType]) => Object.keys(countsByType).length > 0)
      .map(([name, countsByType]) => buildRow(name, { records: formatRecords(t, countsByType) })),
    ...Object.entries(counts)
      .filter(([, count]) => count > 0)
      .map(([name, count]) => buildRow(name, { count })),
  ];
}

function formatRecords(t, countsByType) {
  const phrases = Object.entries(countsByType).map(([type, count]) =>
    t(`backup.counts.${COLLECTION_KEYS[type]}`, { count }),
  );
  return formatList(t, phrases);
}
