import { useState } from 'react';
import { hasData, Loading, QueryState, Screen } from '../../components';

/**
 * Renders the screen that `children(data)` gives, and until then the query's state under `title`.
 * A form that starts from the data asks for it `fresh`: saving a stored copy would undo the last edit.
 */
export function LoadedScreen({ title, query, fresh, children }) {
  const [waiting, setWaiting] = useState(Boolean(fresh));
  if (waiting && !query.isFetching) setWaiting(false);

  if (!waiting && hasData(query)) return children(query.data);
  return <Screen title={title}>{waiting ? <Loading /> : <QueryState query={query} />}</Screen>;
}
