import ErrorView from '../status/ErrorView.js';
import ScrollScreen from './ScrollScreen.js';

/** A whole screen for an error that a retry cannot change, such as `not_found`. */
export default function ErrorScreen({ error }) {
  return (
    <ScrollScreen title="">
      <ErrorView error={error} />
    </ScrollScreen>
  );
}
