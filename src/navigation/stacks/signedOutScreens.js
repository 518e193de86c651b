import SignIn from "~/scenes/SignIn";

export const SIGNED_OUT_SCREENS = { SignIn };
