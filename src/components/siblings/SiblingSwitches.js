import { useTranslation } from 'react-i18next';
import { useSiblingOptions } from '../../hooks/siblings/useSiblings.js';
import ChildAvatar from '../children/ChildAvatar.js';
import ListSection from '../common/lists/ListSection.js';
import SwitchRow from '../common/lists/SwitchRow.js';

/** Chooses the `siblings` that get a memory of `child` too. `getSubtitle(sibling)` is optional. */
export default function SiblingSwitches({ child, siblings, getSubtitle, onChange }) {
  const { t } = useTranslation();
  const options = useSiblingOptions(child.id);
  if (options.length === 0) return null;

  function changeSibling(option, isSelected) {
    onChange(isSelected ? [...siblings, option] : siblings.filter(({ id }) => id !== option.id));
  }

  return (
    <ListSection title={t('siblings.alsoSaveFor')}>
      {options.map((option) => (
        <SwitchRow
          key={option.id}
          leading={<ChildAvatar child={option} />}
          title={option.name}
          subtitle={getSubtitle?.(option)}
          value={siblings.some(({ id }) => id === option.id)}
          onChange={(isSelected) => changeSibling(option, isSelected)}
        />
      ))}
    </ListSection>
  );
}
