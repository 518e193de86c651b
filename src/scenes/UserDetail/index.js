import Button from "~/components/Button";
import ErrorState from "~/components/ErrorState";
import Footer from "~/components/Footer";
import Header from "~/components/Header";
import ListSkeleton from "~/components/ListSkeleton";
import PullToRefresh from "~/components/PullToRefresh";
import Screen from "~/components/Screen";
import ScrollContent from "~/components/ScrollContent";
import QueryBanner from "~/containers/QueryBanner";
import { useServerQuery } from "~/hooks/useServerQuery";

import ActionList from "./ActionList";
import UserCard from "./UserCard";

export default function UserDetail({ navigation, route }) {
  const { userId } = route.params;
  const query = useServerQuery({
    queryKey: ["users", "detail", userId],
    fetchData: (api) =>
      api.GET("/users/{id}", { params: { path: { id: userId } } }),
  });
  const user = query.data;

  return (
    <Screen>
      <Header title={user?.displayName ?? "User"} onBack={navigation.goBack} />
      <QueryBanner query={query} />
      <ScrollContent
        refreshControl={<PullToRefresh onRefresh={query.refresh} />}
      >
        {query.isLoading && <ListSkeleton rowCount={3} />}
        {!user && query.error && (
          <ErrorState error={query.error} onRetry={query.refresh} />
        )}
        {user && <UserCard user={user} />}
        {user && <ActionList user={user} />}
      </ScrollContent>
      {user && (
        <Footer>
          <Button
            label="Edit user"
            icon="pencil-outline"
            onPress={() => navigation.navigate("UserForm", { user })}
          />
        </Footer>
      )}
    </Screen>
  );
}
