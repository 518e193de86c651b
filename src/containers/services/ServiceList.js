import Button from "~/components/Button";
import DataList from "~/components/DataList";
import EmptyState from "~/components/EmptyState";
import { NEEDS } from "~/domain/caseLabels";
import { useDownloadError } from "~/hooks/useDownloadError";
import { useServiceFilter } from "~/hooks/useServiceFilter";
import { useUserData } from "~/hooks/useUserData";

import ServiceFilters from "./ServiceFilters";

/**
 * The directory with its search and need filter. With `caseNeeds`, the filter offers only those
 * needs and starts with all of them selected. `emptyState` shows when `services` is empty.
 */
export default function ServiceList({
  services,
  isLoading,
  caseNeeds,
  notice,
  emptyState,
  renderRow,
}) {
  const { sync } = useUserData();
  const downloadError = useDownloadError();
  const filter = useServiceFilter(services, caseNeeds);
  const hasServices = services.length > 0;

  const noMatchState = (
    <EmptyState
      icon="magnify"
      title="No services match"
      message={
        filter.query
          ? "Check the spelling, or look through the whole directory."
          : "No service is listed for these needs."
      }
    >
      <Button
        label="Show all services"
        variant="tonal"
        onPress={filter.resetFilter}
      />
    </EmptyState>
  );

  return (
    <DataList
      items={filter.matches}
      renderRow={renderRow}
      header={
        <>
          {notice}
          {hasServices && (
            <ServiceFilters
              filter={filter}
              needOptions={caseNeeds ?? Object.keys(NEEDS)}
            />
          )}
        </>
      }
      emptyState={hasServices ? noMatchState : emptyState}
      isLoading={isLoading}
      error={hasServices ? null : downloadError}
      onRefresh={sync.syncNow}
    />
  );
}
