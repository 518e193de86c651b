import Header from "~/components/Header";
import Screen from "~/components/Screen";

export default function Services() {
  return (
    <Screen>
      <Header title="Services" />
    </Screen>
  );
}
