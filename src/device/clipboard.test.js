import * as Clipboard from "expo-clipboard";

import { clipboard } from "./clipboard";

jest.mock("expo-clipboard");

test("copies text to the system clipboard", async () => {
  await clipboard.copyText("JBSWY3DP");

  expect(Clipboard.setStringAsync).toHaveBeenCalledWith("JBSWY3DP");
});
