import ExportButton from "~/containers/export/ExportButton";
import { formatDateRange } from "~/domain/dateRange";

export default function OutcomesExportButton({ filter }) {
  return (
    <ExportButton
      title="Export outcomes"
      subtitle={formatDateRange(filter)}
      description="The file holds the figures on this screen. Nothing in it identifies a person in a case."
      path="/outcomes/export"
      query={filter}
      fileName={`offramp-outcomes-${filter.from}-to-${filter.to}.csv`}
    />
  );
}
