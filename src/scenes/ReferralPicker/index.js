import Button from "~/components/Button";
import Header from "~/components/Header";
import MessageScreen from "~/components/MessageScreen";
import Screen from "~/components/Screen";
import ScrollContent from "~/components/ScrollContent";
import { useSnackbar } from "~/components/SnackbarHost";
import { useHardwareBack } from "~/components/useHardwareBack";
import CaseUnavailable from "~/containers/CaseUnavailable";
import { useCase } from "~/hooks/useCase";
import { useRuntime } from "~/hooks/useRuntime";
import { useSession } from "~/hooks/useSession";
import { useSessionHold } from "~/hooks/useSessionHold";

import ReferralForm from "./ReferralForm";

export default function ReferralPicker({ navigation, route }) {
  const { caseId, isAfterSubmit = false, isFinished = false } = route.params;
  const { session } = useRuntime();
  const showSnackbar = useSnackbar();
  const sessionStatus = useSession((state) => state.status);
  const isRestricted = sessionStatus === "restricted";
  const caseRecord = useCase(caseId);
  useSessionHold();

  // Every exit removes the route, so that UnsavedChangesGuard can intercept it.
  function closePicker() {
    if (isRestricted) {
      navigation.replace(route.name, { caseId, isFinished: true });
    } else if (sessionStatus === "finishing") {
      showSnackbar("Saved on this phone. Sign in to send it.");
      navigation.goBack();
    } else if (isAfterSubmit) {
      navigation.replace("CaseDetail", { caseId });
    } else {
      navigation.goBack();
    }
  }

  // The restricted stack has no screen to go back to.
  useHardwareBack(
    isFinished ? session.endRestrictedMode : closePicker,
    isRestricted,
  );

  if (isFinished) {
    return (
      <MessageScreen
        icon="check"
        tone="green"
        title="Assessment saved"
        message="It is encrypted on this phone, and will be sent when you next sign in."
      >
        <Button label="Done" onPress={() => session.endRestrictedMode()} />
      </MessageScreen>
    );
  }
  if (!caseRecord) {
    return (
      <Screen>
        <Header title="Refer to services" onBack={navigation.goBack} />
        <ScrollContent>
          <CaseUnavailable />
        </ScrollContent>
      </Screen>
    );
  }
  return (
    <ReferralForm
      caseRecord={caseRecord}
      isAfterSubmit={isAfterSubmit}
      onBack={isRestricted ? closePicker : navigation.goBack}
      onClose={closePicker}
    />
  );
}
