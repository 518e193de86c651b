import Header from "~/components/Header";
import Screen from "~/components/Screen";

export default function EnableBiometrics() {
  return (
    <Screen>
      <Header title="Biometrics" />
    </Screen>
  );
}
