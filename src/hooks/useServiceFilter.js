import { startTransition, useEffect, useMemo, useState } from "react";

import { filterServicesByNeeds, searchServices } from "~/domain/serviceSearch";

/** Holds the state of ServiceFilters. `matches` keeps its previous value while a search runs. */
export function useServiceFilter(services, initialNeeds = []) {
  const [needs, setNeeds] = useState(initialNeeds);
  const [query, setQuery] = useState("");
  const [searchResults, setSearchResults] = useState(null);
  const [resetCount, setResetCount] = useState(0);
  if (query === "" && searchResults !== null) setSearchResults(null);

  useEffect(() => {
    if (query === "") return undefined;
    const controller = new AbortController();
    searchServices(services, query, controller.signal).then((results) => {
      if (controller.signal.aborted) return;
      startTransition(() => setSearchResults(results));
    });
    return () => controller.abort();
  }, [services, query]);

  const matches = useMemo(
    () => filterServicesByNeeds(searchResults ?? services, needs),
    [searchResults, services, needs],
  );

  function resetFilter() {
    setNeeds([]);
    setQuery("");
    setResetCount(resetCount + 1);
  }

  return { matches, needs, query, resetCount, setNeeds, setQuery, resetFilter };
}
