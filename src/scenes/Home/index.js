import Header from "~/components/Header";
import Screen from "~/components/Screen";

export default function Home() {
  return (
    <Screen>
      <Header title="Home" />
    </Screen>
  );
}
