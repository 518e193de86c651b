import EmptyState from "~/components/EmptyState";
import Notice from "~/components/Notice";
import ServiceList from "~/containers/services/ServiceList";
import StaleDataBanner from "~/containers/StaleDataBanner";
import { hasReferralTo } from "~/domain/referrals";
import { useSyncStatus } from "~/hooks/useSyncStatus";
import { useUserData } from "~/hooks/useUserData";

import ServiceChoice from "./ServiceChoice";

// Separate from ServiceChoices, so that a sync pass does not re-render the list.
function OfflineBanner() {
  const { sync } = useUserData();
  const { isOnline, lastSyncedAt } = useSyncStatus();

  return (
    !isOnline &&
    lastSyncedAt !== null && (
      <StaleDataBanner
        isOffline
        updatedAt={lastSyncedAt}
        onRetry={sync.syncNow}
      />
    )
  );
}

export default function ServiceChoices({
  caseRecord,
  services,
  isLoading,
  selection,
}) {
  return (
    <>
      <OfflineBanner />
      <ServiceList
        services={services}
        isLoading={isLoading}
        caseNeeds={caseRecord.needs}
        selectedServices={selection.services}
        notice={
          !caseRecord.consent && (
            <Notice
              icon="lock-outline"
              title="Referrals need consent"
              message="This person did not give consent, so no service can be chosen. You can still give them a service's number."
            />
          )
        }
        emptyState={
          <EmptyState
            icon="hand-heart-outline"
            title="No services yet"
            message="Ask your admin to add services. You can add referrals to this case later."
          />
        }
        renderRow={(service) => (
          <ServiceChoice
            service={service}
            isReferred={hasReferralTo(caseRecord, service)}
            isSelected={selection.services.some(({ id }) => id === service.id)}
            canSelect={caseRecord.consent && !selection.isAtLimit}
            onChange={selection.setServiceSelected}
          />
        )}
      />
    </>
  );
}
