import Header from "~/components/Header";
import Screen from "~/components/Screen";

export default function ReferralPicker() {
  return (
    <Screen>
      <Header title="Refer to services" />
    </Screen>
  );
}
