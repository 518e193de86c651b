import { screen } from "@testing-library/react-native";

import Card from "~/components/Card";
import FieldLayout from "~/components/FieldLayout";

import { renderAssessment } from "../../../test/renderAssessment";

jest.mock("~/components/Card", () =>
  jest.fn(jest.requireActual("~/components/Card").default),
);
jest.mock("~/components/FieldLayout", () =>
  jest.fn(jest.requireActual("~/components/FieldLayout").default),
);

/** Types in the narrative, and returns the titles and labels of the sections and fields that rendered. */
async function listRendersWhileTyping(user) {
  jest.clearAllMocks();
  await user.type(screen.getByLabelText("Narrative"), "Calm");
  return new Set([
    ...Card.mock.calls.map(([{ title }]) => title),
    ...FieldLayout.mock.calls.map(([{ label }]) => label),
  ]);
}

test("re-renders no other section while typing", async () => {
  const { user } = await renderAssessment();

  expect(await listRendersWhileTyping(user)).toEqual(new Set(["Narrative"]));
});

test("re-renders no other section while typing with errors shown", async () => {
  const { user, submitForm } = await renderAssessment();
  await submitForm();

  expect(await listRendersWhileTyping(user)).toEqual(new Set(["Narrative"]));
});
