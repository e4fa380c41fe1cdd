import { AppError } from '@minnebo/domain/errors.js';
import ErrorScreen from '../src/components/common/screens/ErrorScreen.js';

const ROUTE_ERROR = new AppError('not_found', 'pathname matches no route', { reason: 'route' });

export default function NotFoundRoute() {
  return <ErrorScreen error={ROUTE_ERROR} />;
}
