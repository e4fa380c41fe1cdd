import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useOtherDrafts } from '../../hooks/composer/useDraft.js';
import { replaceComposer } from '../../utils/navigation.js';
import { shortenText } from '../../utils/shortenText.js';
import Button from '../common/controls/Button.js';
import ListRow from '../common/lists/ListRow.js';
import ListSection from '../common/lists/ListSection.js';
import BottomSheet from '../common/overlays/BottomSheet.js';
import { KIND_ICONS } from '../memories/kindIcons.js';

const MAX_EXCERPT_LENGTH = 60;

/** Opens a sheet of the child's drafts other than `draft`, if there are any. */
export default function OtherDrafts({ draft }) {
  const { t } = useTranslation();
  const sheetRef = useRef(null);
  const drafts = useOtherDrafts(draft);
  if (drafts.length === 0) return null;

  async function switchToDraft(draftId) {
    await sheetRef.current.closeSheet();
    replaceComposer({ childId: draft.childId, draftId });
  }

  return (
    <>
      <Button
        variant="secondary"
        isCompact
        icon="documents-outline"
        label={t('composer.otherDrafts', { count: drafts.length })}
        onPress={() => sheetRef.current.openSheet()}
      />
      <BottomSheet ref={sheetRef} title={t('composer.draftsTitle')}>
        <ListSection>
          {drafts.map(({ id, memory }) => (
            <ListRow
              key={id}
              icon={KIND_ICONS[memory.kind]}
              title={getExcerpt(memory) || t(`memory.kinds.${memory.kind}`)}
              subtitle={t('format.date', { date: memory.date })}
              onPress={() => switchToDraft(id)}
            />
          ))}
        </ListSection>
      </BottomSheet>
    </>
  );
}

function getExcerpt({ title, body }) {
  return shortenText(title || body, MAX_EXCERPT_LENGTH);
}
