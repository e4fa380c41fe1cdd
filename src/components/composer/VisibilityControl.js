import { useTranslation } from 'react-i18next';
import SummaryCell from './SummaryCell.js';

/**
 * Says who can see the memory, and is the Private switch if its children have a family. `isStillShared`
 * is true for a stored memory that the family can have at this moment.
 */
export default function VisibilityControl({ hasFamily, editor, isStillShared }) {
  const { t } = useTranslation();
  const { memory, initialMemory } = editor.draft;
  const { isPrivate } = memory;
  const privateHintKey = isStillShared ? 'hiding.privateHint' : 'composer.privateOn';

  if (!hasFamily && !initialMemory.isPrivate && !isPrivate) {
    return (
      <SummaryCell
        icon="eye-outline"
        caption={t('composer.visibleTo')}
        value={t('composer.onlyYou')}
      />
    );
  }
  return (
    <SummaryCell
      role="switch"
      icon={isPrivate ? 'lock-closed' : 'people-outline'}
      caption={t(isPrivate ? 'memory.private' : 'composer.visibleTo')}
      value={t(isPrivate ? 'composer.onlyYou' : 'composer.family')}
      label={t('memory.private')}
      accessibilityHint={t(isPrivate ? privateHintKey : 'composer.privateOff')}
      aria-checked={isPrivate}
      isHighlighted={isPrivate}
      onPress={() => editor.updateMemory({ isPrivate: !isPrivate })}
    />
  );
}
