import { useTranslation } from 'react-i18next';
import FloatingAddButton from '../../src/components/common/controls/FloatingAddButton.js';
import Screen from '../../src/components/common/screens/Screen.js';
import AccessRemovedView from '../../src/components/family/AccessRemovedView.js';
import SelectionBar from '../../src/components/selection/SelectionBar.js';
import TimelineHeader from '../../src/components/timeline/TimelineHeader.js';
import TimelineList from '../../src/components/timeline/TimelineList.js';
import { useSelectedChild } from '../../src/hooks/children/useChildren.js';
import { openComposer } from '../../src/utils/navigation.js';

export default function TimelineRoute() {
  const { t } = useTranslation();
  const child = useSelectedChild();
  if (!child) return null;

  return (
    <Screen>
      <TimelineHeader child={child} />
      {child.accessStatus === 'removed' ? (
        <AccessRemovedView child={child} />
      ) : (
        <TimelineList key={child.id} child={child} />
      )}
      <SelectionBar child={child}>
        {child.canAddMemory && (
          <FloatingAddButton
            label={t('timeline.addMemory')}
            onPress={() => openComposer({ childId: child.id })}
          />
        )}
      </SelectionBar>
    </Screen>
  );
}
