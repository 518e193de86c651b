import { useServerQuery } from "~/hooks/useServerQuery";
import { useServices } from "~/hooks/useServices";

const AGENCY_QUERY = {
  queryKey: ["agency"],
  fetchData: (api) => api.GET("/agency"),
};

/** Returns the steps that take a new agency live, in order, or none until the agency has loaded. */
export function useSetupSteps() {
  const { data: agency } = useServerQuery(AGENCY_QUERY);
  const { services } = useServices();
  if (!agency) {
    return [];
  }

  return [
    {
      title: "Create your teams",
      description:
        "A precinct, station or unit. Its type decides which form its responders get.",
      icon: "account-multiple-outline",
      isDone: agency.teamCount > 0,
      primaryAction: { label: "Add teams", routeName: "Teams" },
    },
    {
      title: "Add services",
      description:
        "The shelters, clinics and crisis lines that responders refer people to.",
      icon: "hand-heart-outline",
      isDone: agency.serviceCount > 0 || services.length > 0,
      primaryAction: { label: "Add service", routeName: "ServiceForm" },
      importRecordType: "services",
    },
    {
      title: "Invite your staff",
      description:
        "Each responder and coordinator gets an email to set up their sign-in.",
      icon: "email-outline",
      isDone: agency.userCount > 1,
      primaryAction: { label: "Invite user", routeName: "UserForm" },
      importRecordType: "users",
    },
  ];
}
