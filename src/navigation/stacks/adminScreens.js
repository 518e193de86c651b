import Import from "~/scenes/Import";
import OutcomeBreakdown from "~/scenes/OutcomeBreakdown";
import ServiceForm from "~/scenes/ServiceForm";
import TeamOutcomes from "~/scenes/TeamOutcomes";
import Teams from "~/scenes/Teams";
import UserDetail from "~/scenes/UserDetail";
import UserForm from "~/scenes/UserForm";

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
  UserDetail,
  UserForm,
  Teams,
  ServiceForm,
  Import,
  TeamOutcomes,
  OutcomeBreakdown,
  ...ACCOUNT_SCREENS,
};
