import { AppError } from '@minnebo/domain/errors.js';
import ErrorScreen from '../common/screens/ErrorScreen.js';
import ChildScreen from './ChildScreen.js';

/** `ChildScreen` for a screen that only an owner can use. The services check the role again. */
export default function ManagedChildScreen({ childId, children }) {
  function renderScreen(child) {
    if (child.canManage) return children(child);
    return (
      <ErrorScreen
        error={new AppError('forbidden', `role ${child.role} cannot manage the child`)}
      />
    );
  }

  return <ChildScreen childId={childId}>{renderScreen}</ChildScreen>;
}
