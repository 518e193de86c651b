import CaseDetail from "~/scenes/CaseDetail";
import ReferralPicker from "~/scenes/ReferralPicker";

import { createTabScreen } from "../createTabScreen";
import { ACCOUNT_SCREENS } from "./accountScreens";

export const COORDINATOR_SCREENS = {
  Tabs: createTabScreen(["Queue", "Services", "Leaderboard", "Settings"]),
  CaseDetail,
  ReferralPicker,
  ...ACCOUNT_SCREENS,
};
