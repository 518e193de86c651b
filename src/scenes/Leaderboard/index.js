import Header from "~/components/Header";
import Screen from "~/components/Screen";

export default function Leaderboard() {
  return (
    <Screen>
      <Header title="Leaderboard" />
    </Screen>
  );
}
