import Header from "~/components/Header";
import Screen from "~/components/Screen";

export default function Unlock() {
  return (
    <Screen>
      <Header title="Unlock" />
    </Screen>
  );
}
