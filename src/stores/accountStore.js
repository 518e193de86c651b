import { createStore } from "zustand/vanilla";

const STORAGE_NAME = "account";

const EMPTY_ACCOUNT = {
  user: null,
  token: null,
  signedInAt: null,
  expiresAt: null,
  verifier: null,
  biometricFailureCount: 0,
  passwordFailureCount: 0,
  endReason: null,
  endedUserId: null,
};

/** Reports whether the account is a responder's whose session expired and who can still unlock locally. */
export function canStartRestrictedMode({ user, token, verifier }) {
  return token === null && verifier !== null && user?.role === "responder";
}

/** Mirrors the secure store's record of the last user who signed in. After expiry it has a `user` and no `token`. */
export function createAccountStore({ deviceStorage }) {
  const store = createStore(() => EMPTY_ACCOUNT);

  function updateAccount(changes) {
    store.setState(changes);
    return deviceStorage.writeValue(STORAGE_NAME, store.getState());
  }

  return {
    ...store,
    updateAccount,
    replaceAccount: (fields) => updateAccount({ ...EMPTY_ACCOUNT, ...fields }),

    async loadAccount() {
      await deviceStorage.deleteValueAfterReinstall(STORAGE_NAME);
      store.setState(
        (await deviceStorage.readValue(STORAGE_NAME)) ?? EMPTY_ACCOUNT,
      );
    },
  };
}
