import { useNavigation } from "@react-navigation/native";

import Button from "~/components/Button";
import EmptyState from "~/components/EmptyState";

export default function CaseUnavailable() {
  const navigation = useNavigation();

  return (
    <EmptyState
      icon="file-hidden"
      tone="gray"
      title="No longer available"
      message="This case has been removed from this phone, or you no longer have access to it."
    >
      <Button
        label="Go back"
        variant="tonal"
        onPress={() => navigation.goBack()}
      />
    </EmptyState>
  );
}
