import { useState } from "react";

import Button from "~/components/Button";
import EmptyState from "~/components/EmptyState";
import Header from "~/components/Header";
import Screen from "~/components/Screen";
import TabFooter from "~/components/TabFooter";
import UserRow from "~/components/UserRow";
import DebouncedSearchBar from "~/containers/DebouncedSearchBar";
import PagedList from "~/containers/PagedList";
import QueryBanner from "~/containers/QueryBanner";
import { usePagedQuery } from "~/hooks/usePagedQuery";
import { useUser } from "~/hooks/useUser";

import UserFilters from "./UserFilters";

export default function Users({ navigation }) {
  const { agencyName } = useUser();
  const [search, setSearch] = useState("");
  const [filter, setFilter] = useState({
    status: null,
    role: null,
    teamId: null,
  });
  const users = usePagedQuery({
    queryKey: ["users", "list", search, filter],
    fetchPage: (api, cursor) =>
      api.GET("/users", { params: { query: { ...filter, search, cursor } } }),
  });

  return (
    <Screen>
      <Header
        title="Users"
        subtitle={agencyName}
        actions={
          <Button
            label="Teams"
            icon="account-multiple-outline"
            variant="header"
            size="small"
            onPress={() => navigation.navigate("Teams")}
          />
        }
      />
      <QueryBanner query={users} />
      <PagedList
        query={users}
        renderRow={(user) => (
          <UserRow
            user={user}
            onPress={() =>
              navigation.navigate("UserDetail", { userId: user.id })
            }
          />
        )}
        header={
          <>
            <DebouncedSearchBar
              label="Search by name or email"
              onSearch={setSearch}
            />
            <UserFilters filter={filter} onChange={setFilter} />
          </>
        }
        emptyState={
          <EmptyState
            icon="account-search-outline"
            title="No one matches"
            message="Check the spelling, or change the filters."
          />
        }
      />
      <TabFooter>
        <Button
          label="Import"
          icon="file-upload-outline"
          variant="tonal"
          onPress={() => navigation.navigate("Import", { recordType: "users" })}
        />
        <Button
          label="Invite user"
          icon="plus"
          onPress={() => navigation.navigate("UserForm")}
        />
      </TabFooter>
    </Screen>
  );
}
