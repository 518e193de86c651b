/**
 * What an admin can do to a user in one of `statuses`. `sendRequest` takes the API client and the
 * request's `params`. An action with `getConfirmation` asks first.
 */
export const USER_ACTIONS = [
  {
    statuses: ["invited"],
    title: "Resend invitation",
    subtitle: "The earlier link and code stop working",
    icon: "email-sync-outline",
    successMessage: "Invitation sent",
    sendRequest: (api, params) =>
      api.POST("/users/{id}/invitation", { params }),
  },
  {
    statuses: ["locked"],
    title: "Release lockout",
    subtitle: "They can try to sign in again at once",
    icon: "lock-open-variant-outline",
    successMessage: "Lockout released",
    sendRequest: (api, params) => api.POST("/users/{id}/unlock", { params }),
  },
  {
    statuses: ["active", "locked"],
    title: "Reset sign-in",
    subtitle: "For a lost or replaced phone",
    icon: "cellphone-key",
    successMessage: "Sign-in reset and invitation sent",
    getConfirmation: ({ displayName, email }) => ({
      title: "Reset sign-in?",
      message: `${displayName} will be signed out everywhere, and lose their password and second step. A new invitation goes to ${email}.`,
    }),
    sendRequest: (api, params) =>
      api.POST("/users/{id}/reset-credentials", { params }),
  },
  {
    statuses: ["active", "invited", "locked"],
    title: "Deactivate",
    subtitle: "Ends their access and keeps their cases",
    icon: "account-off-outline",
    tone: "red",
    successMessage: "User deactivated",
    getConfirmation: ({ displayName }) => ({
      title: "Deactivate this user?",
      message: `${displayName} will be signed out and unable to sign in. Cases still unsent on their phone arrive only if you reactivate them.`,
    }),
    sendRequest: (api, params) =>
      api.PATCH("/users/{id}", { params, body: { active: false } }),
  },
  {
    statuses: ["deactivated"],
    title: "Reactivate",
    subtitle: "Restores their access",
    icon: "account-check-outline",
    successMessage: "User reactivated",
    sendRequest: (api, params) =>
      api.PATCH("/users/{id}", { params, body: { active: true } }),
  },
];
