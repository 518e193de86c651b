import { createRoot } from "react-dom/client";

import FakeBiometricPrompt from "./FakeBiometricPrompt";
import FakeNotificationBanner from "./FakeNotificationBanner";
import { SYSTEM_UI_STYLES } from "./systemUiStyles";

/** Renders what a phone's OS draws over the app, in a React root of its own. */
export function renderSystemUi(store) {
  const container = document.body.appendChild(document.createElement("div"));
  createRoot(container).render(
    <>
      <style>{SYSTEM_UI_STYLES}</style>
      <FakeNotificationBanner store={store} />
      <FakeBiometricPrompt store={store} />
    </>,
  );
}
