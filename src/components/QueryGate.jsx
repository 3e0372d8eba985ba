import { isAccessRefused } from '../api';
import { SkeletonList } from '../design-system';
import { QueryView } from './QueryView';
import { Screen } from './Screen';

/**
 * Renders `children(data)`, a whole screen, once there is data. Until then, and after a 403 or 404,
 * it renders a screen named `title` with the query's state. Other props go to `QueryView`.
 */
export function QueryGate({ query, fallbackData, title, children, ...viewProps }) {
  const data = query.currentData ?? fallbackData;
  if (data && !isAccessRefused(query.error)) {
    return children(data);
  }
  return (
    <Screen title={title}>
      <QueryView
        query={query}
        skeleton={<SkeletonList variant="grouped" rowCount={4} />}
        {...viewProps}
      />
    </Screen>
  );
}
