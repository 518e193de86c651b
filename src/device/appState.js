import { AppState } from "react-native";

/** The state is "active", "inactive" or "background". */
export const appState = {
  getState: () => normalizeState(AppState.currentState),
  subscribe(listener) {
    const subscription = AppState.addEventListener("change", (state) =>
      listener(normalizeState(state)),
    );
    return () => subscription.remove();
  },
};

/** During launch, React Native can report null or "unknown". */
function normalizeState(state) {
  return state === "active" || state === "background" ? state : "inactive";
}
