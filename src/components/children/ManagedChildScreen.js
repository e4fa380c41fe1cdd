import { AppError } from '@minnebo/domain/errors.js';
import ErrorView from '../common/ErrorView.js';
import Screen from '../common/Screen.js';
import ChildScreen from './ChildScreen.js';

/** `ChildScreen` for a screen that only the owner can use. The services check the role again. */
export default function ManagedChildScreen({ childId, children }) {
  function renderScreen(child) {
    if (child.canManage) return children(child);
    return (
      <Screen title="">
        <ErrorView
          error={new AppError('forbidden', `role ${child.role} cannot manage the child`)}
        />
      </Screen>
    );
  }

  return <ChildScreen childId={childId}>{renderScreen}</ChildScreen>;
}
