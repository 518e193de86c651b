import { useStore } from "zustand";

import SystemDialog from "./SystemDialog";

export default function FakeBiometricPrompt({ store }) {
  const message = useStore(store, (state) => state.biometricPromptMessage);
  if (!message) return null;

  const answerPrompt = (result) =>
    store.setState({ biometricResults: [result] });

  return (
    <SystemDialog title={message} onCancel={() => answerPrompt("cancelled")}>
      <p>A phone scans your face or finger here. Choose the result.</p>
      <button onClick={() => answerPrompt("success")}>Recognized</button>
      <button onClick={() => answerPrompt("failed")}>Not recognized</button>
      <button onClick={() => answerPrompt("cancelled")}>Cancel</button>
    </SystemDialog>
  );
}
