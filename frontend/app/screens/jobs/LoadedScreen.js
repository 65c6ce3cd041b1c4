import { hasData, QueryState, Screen } from '../../components';

/** Renders the screen that `children(data)` gives, and until then the query's state under `title`. */
export function LoadedScreen({ title, query, children }) {
  if (hasData(query)) return children(query.data);
  return (
    <Screen title={title}>
      <QueryState query={query} />
    </Screen>
  );
}
