import Header from "~/components/Header";
import Screen from "~/components/Screen";

export default function Queue() {
  return (
    <Screen>
      <Header title="Queue" />
    </Screen>
  );
}
