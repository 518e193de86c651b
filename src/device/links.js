import * as Linking from "expo-linking";

import { ignoreError } from "~/domain/ignoreError";

export const links = {
  /** Returns false when no installed app opens `url`. */
  openUrl: (url) =>
    // canOpenURL would need each scheme declared in the native manifests.
    Linking.openURL(url).then(
      () => true,
      () => false,
    ),
  openSettings: () => Linking.openSettings().catch(ignoreError),
  getInitialUrl: () => Linking.getInitialURL(),
  subscribeToUrls(listener) {
    const subscription = Linking.addEventListener("url", ({ url }) =>
      listener(url),
    );
    return () => subscription.remove();
  },
};
