import { useTranslation } from 'react-i18next';
import { useDeleteMemory } from '../../hooks/memories/useMemories.js';
import { openComposer } from '../../utils/navigation.js';
import Button from '../common/controls/Button.js';
import EditDeleteBar from '../common/controls/EditDeleteBar.js';
import FooterBar from '../common/screens/FooterBar.js';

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
