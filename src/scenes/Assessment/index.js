import { yupResolver } from "@hookform/resolvers/yup";
import { useState } from "react";
import { FormProvider, useForm } from "react-hook-form";

import Screen from "~/components/Screen";
import ScrollContent from "~/components/ScrollContent";
import { assessmentSchema } from "~/domain/assessmentSchema";
import { ASSESSMENT_SECTIONS } from "~/domain/assessmentSections";
import { buildAssessmentFields } from "~/domain/assessmentValues";
import { useDevice } from "~/hooks/useDevice";
import { useSessionHold } from "~/hooks/useSessionHold";
import { useUser } from "~/hooks/useUser";
import { useUserData } from "~/hooks/useUserData";

import AssessmentHeader from "./AssessmentHeader";
import FormNotice from "./FormNotice";
import { openDraft } from "./openDraft";
import Section from "./Section";
import SubmitFooter from "./SubmitFooter";
import { useAutosave } from "./useAutosave";
import { useErrorScroll } from "./useErrorScroll";

export default function Assessment({ navigation, route }) {
  useSessionHold();
  const { crypto } = useDevice();
  const user = useUser();
  const userData = useUserData();
  const [draft] = useState(() =>
    openDraft(userData, route.params?.draftId ?? crypto.createUuid(), user),
  );
  const { id, discipline } = draft;
  const form = useForm({
    defaultValues: draft.values,
    resolver: yupResolver(assessmentSchema),
    // Focus would skip the choice fields and scroll to a later text field.
    shouldFocusError: false,
  });
  const autosave = useAutosave(form, draft);
  const { scrollViewRef, registerSection, scrollToFirstError } =
    useErrorScroll(form);

  async function submitAssessment(values) {
    const fields = buildAssessmentFields(discipline, values);
    await userData.drafts.submitDraft({ id, discipline, ...fields });
    autosave.dropChanges();
    navigation.replace("ReferralPicker", { caseId: id, isAfterSubmit: true });
  }

  return (
    <FormProvider {...form}>
      <Screen>
        <AssessmentHeader draft={draft} autosave={autosave} />
        <ScrollContent ref={scrollViewRef}>
          <FormNotice rejection={draft.rejection} />
          {ASSESSMENT_SECTIONS.map((section) => (
            <Section
              key={section.name}
              ref={(view) => registerSection(section, view)}
              section={section}
              draft={draft}
            />
          ))}
        </ScrollContent>
        <SubmitFooter
          onSubmit={submitAssessment}
          onSettled={scrollToFirstError}
        />
      </Screen>
    </FormProvider>
  );
}
