import AppContent from "./AppContent";
import { createRuntime } from "./createRuntime";
import RuntimeProvider from "./RuntimeProvider";
import UiProviders from "./UiProviders";

/** Returns the root component. `device` holds the adapters of the phone, or their fakes. */
export function createApp(device) {
  const runtime = createRuntime(device);

  return function App() {
    return (
      <RuntimeProvider runtime={runtime}>
        <UiProviders>
          <AppContent />
        </UiProviders>
      </RuntimeProvider>
    );
  };
}
