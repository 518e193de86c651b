import { useCallback } from "react";
import { useWatch } from "react-hook-form";

import { hasReferralTo, MAX_REFERRAL_COUNT } from "~/domain/referrals";

/** Binds the form field `services`. `totalCount` includes the referrals that `caseRecord` already has. */
export function useServiceSelection(
  { control, getValues, setValue },
  caseRecord,
) {
  // Another user can refer the case to a selected service while the picker is open.
  const services = useWatch({ control, name: "services" }).filter(
    (service) => !hasReferralTo(caseRecord, service),
  );
  const totalCount = caseRecord.referrals.length + services.length;

  const setServiceSelected = useCallback(
    (service, isSelected) => {
      const others = getValues("services").filter(
        ({ id }) => id !== service.id,
      );
      setValue("services", isSelected ? [...others, service] : others, {
        shouldDirty: true,
      });
    },
    [getValues, setValue],
  );

  return {
    services,
    totalCount,
    isAtLimit: totalCount >= MAX_REFERRAL_COUNT,
    setServiceSelected,
  };
}
