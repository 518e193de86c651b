import { screen } from "@testing-library/react-native";

import CaseDetail from "~/scenes/CaseDetail";

import { buildCase } from "./factories";
import { renderScene } from "./render";

/** Renders Case detail for a submitted case with `caseFields`, and waits until it is open. */
export async function renderCaseDetail(role, caseFields) {
  const caseRecord = buildCase(caseFields);
  const context = await renderScene(CaseDetail, {
    role,
    params: { caseId: caseRecord.id },
    cases: [caseRecord],
  });
  await screen.findByText("Timeline");
  return { ...context, caseId: caseRecord.id };
}
