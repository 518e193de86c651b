import Header from "~/components/Header";
import Screen from "~/components/Screen";

export default function Notifications() {
  return (
    <Screen>
      <Header title="Notifications" />
    </Screen>
  );
}
