import { startTransition, useEffect, useMemo, useState } from "react";

import { filterServicesByNeeds, searchServices } from "~/domain/serviceSearch";

/** Returns the `services` that match `query`, and the previous result while a search runs. */
function useServiceSearch(services, query) {
  const [results, setResults] = useState(null);
  if (query === "" && results !== null) setResults(null);

  useEffect(() => {
    if (query === "") return undefined;
    const controller = new AbortController();
    searchServices(services, query, controller.signal).then((matches) => {
      if (controller.signal.aborted) return;
      startTransition(() => setResults(matches));
    });
    return () => controller.abort();
  }, [services, query]);

  return results ?? services;
}

/** Holds the state of ServiceFilters. While `isSelectionShown`, `matches` is `selectedServices`. */
export function useServiceFilter({ services, selectedServices, initialNeeds }) {
  const [needs, setNeeds] = useState(initialNeeds);
  const [query, setQuery] = useState("");
  const [isSelectionShown, setIsSelectionShown] = useState(false);
  const [resetCount, setResetCount] = useState(0);
  if (isSelectionShown && selectedServices.length === 0) {
    setIsSelectionShown(false);
  }

  const searchResults = useServiceSearch(services, query);
  const matches = useMemo(
    () => filterServicesByNeeds(searchResults, needs),
    [searchResults, needs],
  );

  return {
    matches: isSelectionShown ? selectedServices : matches,
    needs: isSelectionShown ? [] : needs,
    query,
    isSelectionShown,
    resetCount,
    toggleSelection: () => setIsSelectionShown(!isSelectionShown),
    changeNeeds(nextNeeds) {
      setNeeds(nextNeeds);
      setIsSelectionShown(false);
    },
    changeQuery(nextQuery) {
      setQuery(nextQuery);
      setIsSelectionShown(false);
    },
    resetFilter() {
      setNeeds([]);
      setQuery("");
      setResetCount(resetCount + 1);
    },
  };
}
