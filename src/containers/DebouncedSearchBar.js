import { startTransition, useEffect, useEffectEvent, useState } from "react";

import SearchBar from "~/components/SearchBar";
import { MAX_LENGTHS } from "~/domain/textRules";
import { useDebouncedValue } from "~/hooks/useDebouncedValue";

/**
 * A SearchBar that holds its own text, so a keystroke re-renders nothing else. It calls `onSearch`
 * with the trimmed text once typing has paused for `delayMs`.
 */
export default function DebouncedSearchBar({
  delayMs,
  onSearch,
  ...searchBarProps
}) {
  const [text, setText] = useState("");
  const query = useDebouncedValue(text.trim(), delayMs);
  const reportQuery = useEffectEvent(onSearch);

  useEffect(() => {
    startTransition(() => reportQuery(query));
  }, [query]);

  return (
    <SearchBar
      value={text}
      maxLength={MAX_LENGTHS.name}
      onChangeText={setText}
      {...searchBarProps}
    />
  );
}
