import Header from "~/components/Header";
import Screen from "~/components/Screen";

export default function Outcomes() {
  return (
    <Screen>
      <Header title="Outcomes" />
    </Screen>
  );
}
