import { useIsOnline } from "~/hooks/useIsOnline";

import StaleDataBanner from "./StaleDataBanner";

/** Shows the age of the data of `query`, from useServerQuery or usePagedQuery, while it cannot be refreshed. */
export default function QueryBanner({ query }) {
  const isOnline = useIsOnline();
  if (!query.updatedAt || (isOnline && !query.error)) {
    return null;
  }

  return (
    <StaleDataBanner
      isOffline={!isOnline}
      updatedAt={query.updatedAt}
      onRetry={query.refresh}
    />
  );
}
