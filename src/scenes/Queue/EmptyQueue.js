import Button from "~/components/Button";
import EmptyState from "~/components/EmptyState";
import { DEFAULT_QUEUE_FILTER, isDefaultQueueFilter } from "~/domain/queue";

export default function EmptyQueue({ filter, onChangeFilter }) {
  if (isDefaultQueueFilter(filter)) {
    return (
      <EmptyState
        icon="inbox-outline"
        title="No open cases"
        message="Assessments appear here when responders submit them."
      >
        <Button
          label="Show past cases"
          variant="tonal"
          onPress={() => onChangeFilter({ ...filter, status: "all" })}
        />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="filter-outline"
      title="No cases match"
      message="Try another status or team."
    >
      <Button
        label="Clear filters"
        variant="tonal"
        onPress={() => onChangeFilter(DEFAULT_QUEUE_FILTER)}
      />
    </EmptyState>
  );
}
