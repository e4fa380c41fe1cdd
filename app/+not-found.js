import { AppError } from '@minnebo/domain/errors.js';
import ErrorView from '../src/components/common/ErrorView.js';
import Screen from '../src/components/common/Screen.js';

const ROUTE_ERROR = new AppError('not_found', 'pathname matches no route', { reason: 'route' });

export default function NotFoundRoute() {
  return (
    <Screen title="">
      <ErrorView error={ROUTE_ERROR} />
    </Screen>
  );
}
