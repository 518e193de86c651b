import { ADMIN_SCREENS } from "./adminScreens";
import { COORDINATOR_SCREENS } from "./coordinatorScreens";
import { RESPONDER_SCREENS } from "./responderScreens";
import { RESTRICTED_SCREENS } from "./restrictedScreens";
import { SIGNED_OUT_SCREENS } from "./signedOutScreens";

/** Each stack maps route names to scenes, and opens on its first route. */
export const STACKS = {
  signedOut: SIGNED_OUT_SCREENS,
  restricted: RESTRICTED_SCREENS,
  responder: RESPONDER_SCREENS,
  coordinator: COORDINATOR_SCREENS,
  admin: ADMIN_SCREENS,
};

/** Returns the key of STACKS for the session store's state. */
export function getStackName({ status, user }) {
  if (status === "signedIn" || status === "finishing") {
    return user.role;
  }
  return status === "restricted" ? "restricted" : "signedOut";
}
