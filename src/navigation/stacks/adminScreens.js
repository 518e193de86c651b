import OutcomeBreakdown from "~/scenes/OutcomeBreakdown";
import ServiceForm from "~/scenes/ServiceForm";
import TeamOutcomes from "~/scenes/TeamOutcomes";

import { createTabScreen } from "../createTabScreen";
import { ACCOUNT_SCREENS } from "./accountScreens";

export const ADMIN_SCREENS = {
  Tabs: createTabScreen([
    "Outcomes",
    "Users",
    "Services",
    "AuditLog",
    "Settings",
  ]),
  ServiceForm,
  TeamOutcomes,
  OutcomeBreakdown,
  ...ACCOUNT_SCREENS,
};
