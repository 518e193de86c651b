import { yupResolver } from "@hookform/resolvers/yup";
import { FormProvider, useForm } from "react-hook-form";

import Button from "~/components/Button";
import Footer from "~/components/Footer";
import Header from "~/components/Header";
import Screen from "~/components/Screen";
import { useSnackbar } from "~/components/SnackbarHost";
import { createSubmitHandler } from "~/containers/createSubmitHandler";
import UnsavedChangesGuard from "~/containers/UnsavedChangesGuard";
import { referralSchema } from "~/domain/caseChangeSchemas";
import { formatCaseNumber } from "~/domain/caseLabels";
import { formatCount, joinDetails } from "~/domain/formatText";
import { MAX_REFERRAL_COUNT } from "~/domain/referrals";
import { useServices } from "~/hooks/useServices";
import { useUserData } from "~/hooks/useUserData";

import NotePanel from "./NotePanel";
import ServiceChoices from "./ServiceChoices";
import { useServiceSelection } from "./useServiceSelection";

export default function ReferralForm({
  caseRecord,
  isAfterSubmit,
  onBack,
  onClose,
}) {
  const { caseActions } = useUserData();
  const showSnackbar = useSnackbar();
  const { services, isLoading } = useServices();
  const form = useForm({
    resolver: yupResolver(referralSchema),
    defaultValues: { services: [], note: "" },
  });
  const selection = useServiceSelection(form, caseRecord);
  const selectedCount = selection.services.length;
  const canRefer = caseRecord.consent && (isLoading || services.length > 0);

  async function addReferrals({ note }) {
    await caseActions.addReferrals({
      caseId: caseRecord.id,
      services: selection.services,
      note,
    });
    showSnackbar(`${formatCount(selectedCount, "referral")} saved`);
    onClose();
  }

  return (
    <FormProvider {...form}>
      <Screen>
        <Header
          title="Refer to services"
          subtitle={joinDetails(
            isAfterSubmit
              ? "Assessment saved"
              : `Case ${formatCaseNumber(caseRecord.id)}`,
            canRefer &&
              `${selection.totalCount} of ${MAX_REFERRAL_COUNT} chosen`,
          )}
          onBack={onBack}
        />
        <ServiceChoices
          caseRecord={caseRecord}
          services={services}
          isLoading={isLoading}
          selection={selection}
        />
        {canRefer ? (
          <Footer
            notice={
              selectedCount > 0 && <NotePanel isAtLimit={selection.isAtLimit} />
            }
          >
            <Button
              label={isAfterSubmit ? "Skip" : "Cancel"}
              variant="tonal"
              onPress={onClose}
            />
            <Button
              label={
                selectedCount > 0
                  ? `Refer to ${formatCount(selectedCount, "service")}`
                  : "Choose a service"
              }
              disabled={selectedCount === 0}
              isLoading={form.formState.isSubmitting}
              onPress={createSubmitHandler(form, addReferrals)}
            />
          </Footer>
        ) : (
          <Footer>
            <Button label="Continue" onPress={onClose} />
          </Footer>
        )}
        <UnsavedChangesGuard />
      </Screen>
    </FormProvider>
  );
}
