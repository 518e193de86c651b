import { renderAsync, userEvent } from "@testing-library/react-native";
import { PaperProvider } from "react-native-paper";

import SheetHost from "~/components/SheetHost";
import { lightTheme } from "~/theme";

function Providers({ children }) {
  return (
    <PaperProvider theme={lightTheme}>
      <SheetHost>{children}</SheetHost>
    </PaperProvider>
  );
}

/** Renders an `element` that needs the theme and sheets, but no runtime or navigation. */
export async function renderComponent(element) {
  await renderAsync(element, { wrapper: Providers });
  return { user: userEvent.setup() };
}
