import { useTranslation } from 'react-i18next';
import { useMemoryCount } from '../../hooks/siblings/useChildMerge.js';
import ChildAvatar from '../children/ChildAvatar.js';
import RadioRow from '../common/forms/RadioRow.js';
import RowContent from '../common/lists/RowContent.js';

/** Tells apart two journals with one name. With `onPress`, it is an option of a single choice. */
export default function JournalRow({ child, isSelected, onPress }) {
  const { t } = useTranslation();
  const count = useMemoryCount(child.id);
  const lines = [
    t('merge.startedOn', { date: child.createdAt }),
    count !== undefined && t('format.memories', { count }),
  ];
  const content = {
    leading: <ChildAvatar child={child} />,
    title: child.name,
    subtitle: lines.filter(Boolean).join('\n'),
  };

  if (!onPress) return <RowContent {...content} />;
  return <RadioRow {...content} isSelected={isSelected} onPress={onPress} />;
}
