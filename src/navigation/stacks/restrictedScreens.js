import Assessment from "~/scenes/Assessment";
import ReferralPicker from "~/scenes/ReferralPicker";

/** The screens for recording an assessment after the session expired with no connection. */
export const RESTRICTED_SCREENS = { Assessment, ReferralPicker };
