import ServiceOutcomeRow from "./ServiceOutcomeRow";
import TeamOutcomeRow from "./TeamOutcomeRow";

/** The unbounded lists of the Outcomes response, by property name. */
export const BREAKDOWNS = {
  teams: {
    title: "By team",
    getKey: (team) => team.teamId,
    Row: TeamOutcomeRow,
  },
  services: {
    title: "Referrals by service",
    getKey: (service) => service.serviceId,
    Row: ServiceOutcomeRow,
  },
};
