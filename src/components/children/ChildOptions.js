import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/useToday.js';
import { formatAge } from '../../utils/formatters.js';
import ListSection from '../common/ListSection.js';
import RadioRow from '../common/RadioRow.js';
import ChildAvatar from './ChildAvatar.js';

/** A single choice among the children in `options`. `onSelect` gets the child. */
export default function ChildOptions({ options, selectedId, onSelect }) {
  const { t } = useTranslation();
  const today = useToday();

  return (
    <ListSection>
      {options.map((child) => (
        <RadioRow
          key={child.id}
          leading={<ChildAvatar child={child} />}
          title={child.name}
          subtitle={formatAge(t, child.birthDate, today)}
          isSelected={child.id === selectedId}
          onPress={() => onSelect(child)}
        />
      ))}
    </ListSection>
  );
}
