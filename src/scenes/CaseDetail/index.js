import Header from "~/components/Header";
import Screen from "~/components/Screen";

export default function CaseDetail() {
  return (
    <Screen>
      <Header title="Case" />
    </Screen>
  );
}
