import { AppError } from '@minnebo/domain/errors.js';
import { useChildren } from '../../hooks/children/useChildren.js';
import ErrorScreen from '../common/screens/ErrorScreen.js';

/**
 * Renders `children(child)` for `childId`, or for the selected child without it. Sync can delete a
 * child while its screen is open, and a link can open a screen before there is one.
 */
export default function ChildScreen({ childId, children }) {
  const child = useChildren().find(({ id, isSelected }) => (childId ? id === childId : isSelected));
  if (child) return children(child);

  return <ErrorScreen error={new AppError('not_found', `childId ${childId} does not exist`)} />;
}
