import QueryView from '../status/QueryView.js';
import Screen from './Screen.js';

/** `QueryView` for a route whose `children(data)` renders its own screen. */
export default function QueryScreen({ title = '', query, children }) {
  if (query.isSuccess) return children(query.data);
  return (
    <Screen title={title}>
      <QueryView query={query} />
    </Screen>
  );
}
