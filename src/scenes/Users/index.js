import Header from "~/components/Header";
import Screen from "~/components/Screen";

export default function Users() {
  return (
    <Screen>
      <Header title="Users" />
    </Screen>
  );
}
