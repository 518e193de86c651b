import Header from "~/components/Header";
import Screen from "~/components/Screen";

export default function AuditLog() {
  return (
    <Screen>
      <Header title="Audit log" />
    </Screen>
  );
}
