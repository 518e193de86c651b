import { createStore } from "zustand/vanilla";

const DEFAULT_THEME = "system";
const DEFAULT_USER_PREFERENCES = {
  isBiometricsEnabled: false,
  wasBiometricsOffered: false,
  areNotificationsEnabled: true,
};

/** Holds the phone's theme and the current user's own preferences. */
export function createPreferenceStore({ deviceStorage }) {
  const store = createStore(() => ({
    theme: DEFAULT_THEME,
    ...DEFAULT_USER_PREFERENCES,
  }));
  let userStorageName;

  function updateUserPreferences(changes) {
    store.setState(changes);
    const { theme, ...userPreferences } = store.getState();
    return deviceStorage.writeValue(userStorageName, userPreferences);
  }

  const setBiometricsEnabled = (isBiometricsEnabled) =>
    updateUserPreferences({ isBiometricsEnabled, wasBiometricsOffered: true });

  return {
    ...store,

    async loadTheme() {
      store.setState({
        theme: (await deviceStorage.readValue("theme")) ?? DEFAULT_THEME,
      });
    },

    async loadUserPreferences(userId) {
      userStorageName = `preferences.${userId}`;
      store.setState(
        (await deviceStorage.readValue(userStorageName)) ??
          DEFAULT_USER_PREFERENCES,
      );
    },

    /** @param {"system" | "light" | "dark"} theme */
    setTheme(theme) {
      store.setState({ theme });
      return deviceStorage.writeValue("theme", theme);
    },

    recordBiometricsEnabled: () => setBiometricsEnabled(true),
    disableBiometrics: () => setBiometricsEnabled(false),
    setNotificationsEnabled: (areNotificationsEnabled) =>
      updateUserPreferences({ areNotificationsEnabled }),
  };
}
