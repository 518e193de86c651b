import { waitForState } from "./deviceState.js";

function getNextResult({ biometricResults, defaultBiometricResult }) {
  return biometricResults[0] ?? defaultBiometricResult;
}

export function createFakeBiometrics(store) {
  return {
    getBiometricType: async () => store.getState().biometricType,

    async authenticateUser(promptMessage) {
      if (!store.getState().biometricType) return "unavailable";
      store.setState(({ biometricPromptCount }) => ({
        biometricPromptCount: biometricPromptCount + 1,
        biometricPromptMessage: promptMessage,
      }));
      const state = await waitForState(store, getNextResult);
      store.setState({
        biometricResults: state.biometricResults.slice(1),
        biometricPromptMessage: null,
      });
      return getNextResult(state);
    },
  };
}
