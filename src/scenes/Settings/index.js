import Header from "~/components/Header";
import Screen from "~/components/Screen";

export default function Settings() {
  return (
    <Screen>
      <Header title="Settings" />
    </Screen>
  );
}
