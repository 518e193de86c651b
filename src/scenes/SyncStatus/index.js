import Header from "~/components/Header";
import Screen from "~/components/Screen";

export default function SyncStatus() {
  return (
    <Screen>
      <Header title="Sync status" />
    </Screen>
  );
}
