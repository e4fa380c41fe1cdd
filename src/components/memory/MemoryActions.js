import { useTranslation } from 'react-i18next';
import { useDeleteMemory } from '../../hooks/useMemories.js';
import { openComposer } from '../../utils/navigation.js';
import Button from '../common/Button.js';
import EditDeleteBar from '../common/EditDeleteBar.js';
import FooterBar from '../common/FooterBar.js';

/** The footer of a deletable memory. A former contributor can delete a private one, but not edit it. */
export default function MemoryActions({ memory }) {
  const { t } = useTranslation();
  const deleteMutation = useDeleteMemory();
  const deleteMemory = () => deleteMutation.mutate(memory);
  const editMemory = () => openComposer({ memoryId: memory.id });

  if (memory.isEditable) {
    return <EditDeleteBar action={{ onPress: editMemory }} onDelete={deleteMemory} />;
  }
  return (
    <FooterBar>
      <Button
        variant="secondary"
        icon="trash-outline"
        label={t('common.delete')}
        onPress={deleteMemory}
      />
    </FooterBar>
  );
}
