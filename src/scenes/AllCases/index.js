import Header from "~/components/Header";
import Screen from "~/components/Screen";

export default function AllCases() {
  return (
    <Screen>
      <Header title="All cases" />
    </Screen>
  );
}
