import Header from "~/components/Header";
import Screen from "~/components/Screen";

export default function SignIn() {
  return (
    <Screen>
      <Header title="Sign in" />
    </Screen>
  );
}
