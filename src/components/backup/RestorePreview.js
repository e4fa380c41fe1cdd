import { useTranslation } from 'react-i18next';
import ListSection from '../common/ListSection.js';
import Notice from '../common/Notice.js';
import RowContent from '../common/RowContent.js';
import ContentsCard from './ContentsCard.js';
import MissingMediaCard from './MissingMediaCard.js';

const CHANGE_ICONS = {
  added: 'add',
  madePrivate: 'lock-closed-outline',
  updated: 'refresh-outline',
  repaired: 'image-outline',
  kept: 'checkmark',
  stillDeleted: 'trash-bin-outline',
};

export default function RestorePreview({ backup: { manifest, contents, changes } }) {
  const { t } = useTranslation();
  const counts = Object.entries(changes.counts).filter(([, count]) => count > 0);
  const warnings = [
    ...changes.skippedChildNames.map((name) => t('restore.skippedChild', { name })),
    ...changes.duplicateChildNames.map((name) => t('restore.duplicateChild', { name })),
  ];

  return (
    <>
      <ContentsCard
        title={t('restore.contents', { date: manifest.exportedAt })}
        contents={contents}
      />
      {counts.length > 0 && (
        <ListSection title={t('restore.changesTitle')}>
          {counts.map(([name, count]) => (
            <RowContent
              key={name}
              icon={CHANGE_ICONS[name]}
              title={t(`restore.changes.${name}`, { count })}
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
