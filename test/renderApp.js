import { renderAsync } from "@testing-library/react-native";

import AppContent from "~/app/AppContent";
import UiProviders from "~/app/UiProviders";

import { createRenderContext, waitUntilCardOpens } from "./render";

/** Renders the whole app, unlocked. Takes the options of `createPhone`. */
export async function renderApp(phoneOptions) {
  const { wrapper, context } = await createRenderContext(phoneOptions);

  await renderAsync(
    <UiProviders>
      <AppContent />
    </UiProviders>,
    { wrapper },
  );
  await waitUntilCardOpens();
  return context;
}
