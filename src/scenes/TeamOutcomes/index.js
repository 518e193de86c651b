import Header from "~/components/Header";
import Screen from "~/components/Screen";

export default function TeamOutcomes() {
  return (
    <Screen>
      <Header title="Team" />
    </Screen>
  );
}
