import Button from "~/components/Button";
import DataList from "~/components/DataList";
import EmptyState from "~/components/EmptyState";
import { useAnnouncement } from "~/components/useAnnouncement";
import { NEEDS } from "~/domain/caseLabels";
import { useDownloadError } from "~/hooks/useDownloadError";
import { useServiceFilter } from "~/hooks/useServiceFilter";
import { useUserData } from "~/hooks/useUserData";

import ServiceFilters from "./ServiceFilters";

const INITIAL_ROW_COUNT = 5;
const NO_MATCH_TITLE = "No services match";

/**
 * The directory with its search and need filter. With `caseNeeds`, the filter offers only those
 * needs and starts with all of them selected. `emptyState` shows when `services` is empty.
 */
export default function ServiceList({
  services,
  isLoading,
  caseNeeds,
  selectedServices = [],
  notice,
  emptyState,
  renderRow,
}) {
  const { sync } = useUserData();
  const downloadError = useDownloadError();
  const filter = useServiceFilter({
    services,
    selectedServices,
    initialNeeds: caseNeeds ?? [],
  });
  const hasServices = services.length > 0;
  useAnnouncement(hasServices && filter.matches.length === 0 && NO_MATCH_TITLE);

  const noMatchState = (
    <EmptyState
      icon="magnify"
      title={NO_MATCH_TITLE}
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
      initialRowCount={INITIAL_ROW_COUNT}
      header={
        <>
          {notice}
          {hasServices && (
            <ServiceFilters
              filter={filter}
              selectedCount={selectedServices.length}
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
