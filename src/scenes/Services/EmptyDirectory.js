import Button from "~/components/Button";
import EmptyState from "~/components/EmptyState";

export default function EmptyDirectory({ isAdmin, onAdd, onImport }) {
  if (!isAdmin) {
    return (
      <EmptyState
        icon="hand-heart-outline"
        title="No services yet"
        message="Ask your admin to add the shelters, clinics and crisis lines that you work with."
      />
    );
  }
  return (
    <EmptyState
      icon="hand-heart-outline"
      title="Add your first service"
      message="Responders refer people to the shelters, clinics and crisis lines that you list here."
    >
      <Button label="Add service" icon="plus" onPress={onAdd} />
      <Button
        label="Import a CSV file"
        icon="file-upload-outline"
        variant="tonal"
        onPress={onImport}
      />
    </EmptyState>
  );
}
