import { useState } from "react";

import BottomSheet from "~/components/BottomSheet";
import ErrorState from "~/components/ErrorState";
import ListSkeleton from "~/components/ListSkeleton";
import RowGroup from "~/components/RowGroup";
import Text from "~/components/Text";
import UserRow from "~/components/UserRow";
import DebouncedSearchBar from "~/containers/DebouncedSearchBar";
import { useServerQuery } from "~/hooks/useServerQuery";

const MATCH_LIMIT = 6;

export default function UserFilterSheet({ onApply, onDismiss }) {
  const [search, setSearch] = useState("");
  const {
    data: page,
    isLoading,
    error,
    refresh,
  } = useServerQuery({
    queryKey: ["users", "matches", search],
    fetchData: (api) =>
      api.GET("/users", { params: { query: { search, limit: MATCH_LIMIT } } }),
  });

  function selectUser(user) {
    onApply(user);
    onDismiss();
  }

  return (
    <BottomSheet title="Filter by user" onDismiss={onDismiss}>
      <DebouncedSearchBar
        label="Search by name or email"
        onSearch={setSearch}
      />
      {isLoading && <ListSkeleton rowCount={3} />}
      {error && <ErrorState error={error} onRetry={refresh} />}
      {page?.items.length === 0 && (
        <Text color="onSurfaceVariant">
          No one matches. Check the spelling.
        </Text>
      )}
      <RowGroup>
        {page?.items.map((user) => (
          <UserRow key={user.id} user={user} onPress={() => selectUser(user)} />
        ))}
      </RowGroup>
      {Boolean(page?.nextCursor) && (
        <Text variant="caption" color="onSurfaceVariant">
          Search to find other users.
        </Text>
      )}
    </BottomSheet>
  );
}
