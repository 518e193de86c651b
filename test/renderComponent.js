import { renderAsync, userEvent } from "@testing-library/react-native";
import { PaperProvider } from "react-native-paper";

import SheetHost from "~/components/SheetHost";
import SnackbarHost from "~/components/SnackbarHost";
import { lightTheme } from "~/theme";

function Providers({ children }) {
  return (
    <PaperProvider theme={lightTheme}>
      <SnackbarHost>
        <SheetHost>{children}</SheetHost>
      </SnackbarHost>
    </PaperProvider>
  );
}

/** Renders an `element` that needs the theme and sheets, but no runtime or navigation. */
export async function renderComponent(element) {
  await renderAsync(element, { wrapper: Providers });
  return { user: userEvent.setup() };
}
