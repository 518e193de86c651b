import AllCases from "~/scenes/AllCases";
import Assessment from "~/scenes/Assessment";
import CaseDetail from "~/scenes/CaseDetail";
import Notifications from "~/scenes/Notifications";
import ReferralPicker from "~/scenes/ReferralPicker";

import { createTabScreen } from "../createTabScreen";
import { ACCOUNT_SCREENS } from "./accountScreens";

export const RESPONDER_SCREENS = {
  Tabs: createTabScreen(["Home", "Services", "Leaderboard", "Settings"]),
  AllCases,
  Assessment,
  ReferralPicker,
  CaseDetail,
  Notifications,
  ...ACCOUNT_SCREENS,
};
