import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/common/useToday.js';
import { formatDetailedAge } from '../../utils/formatDetailedAge.js';
import RadioRow from '../common/forms/RadioRow.js';
import ListSection from '../common/lists/ListSection.js';
import NewsMark from '../news/NewsMark.js';
import ChildAvatar from './ChildAvatar.js';

/** A single choice among the children in `options`. `onSelect` gets the child. */
export default function ChildOptions({ options, selectedId, newsCounts = {}, onSelect }) {
  const { t } = useTranslation();
  const today = useToday();

  function formatSubtitle({ id, birthDate }) {
    const age = formatDetailedAge(t, birthDate, today);
    return id in newsCounts ? `${age} · ${t('news.count', { count: newsCounts[id] })}` : age;
  }

  return (
    <ListSection>
      {options.map((child) => (
        <RadioRow
          key={child.id}
          leading={
            <NewsMark hasNews={child.id in newsCounts}>
              <ChildAvatar child={child} />
            </NewsMark>
          }
          title={child.name}
          subtitle={formatSubtitle(child)}
          isSelected={child.id === selectedId}
          onPress={() => onSelect(child)}
        />
      ))}
    </ListSection>
  );
}
