import Header from "~/components/Header";
import Screen from "~/components/Screen";

export default function Assessment() {
  return (
    <Screen>
      <Header title="New assessment" />
    </Screen>
  );
}
