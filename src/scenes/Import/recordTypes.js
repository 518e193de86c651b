import { formatNeeds } from "~/domain/caseLabels";
import { joinDetails } from "~/domain/formatText";
import { ROLES } from "~/domain/staffLabels";

export const RECORD_TYPES = {
  services: {
    path: "/services/import",
    title: "Import services",
    noun: "service",
    confirmVerb: "Import",
    completedVerb: "Imported",
    columns: [
      {
        name: "Name",
        description: "Also read from Organization or Provider",
        isRequired: true,
      },
      {
        name: "Categories",
        description: "Words such as shelter, food or substance abuse",
      },
      {
        name: "Phone, Hours, Address",
        description: "Shown to responders as written",
      },
    ],
    note: "Rows with the same name and address become one service. Importing a file twice adds nothing.",
    describeRow: ({ categories, phone, address }) =>
      joinDetails(formatNeeds(categories), phone, address),
  },
  users: {
    path: "/users/import",
    title: "Import users",
    noun: "user",
    confirmVerb: "Invite",
    completedVerb: "Invited",
    columns: [
      {
        name: "Name",
        description: "Also read from First name and Last name",
        isRequired: true,
      },
      {
        name: "Email",
        description: "The invitation goes to this email",
        isRequired: true,
      },
      {
        name: "Role",
        description: "Responder, coordinator or admin",
        isRequired: true,
      },
      {
        name: "Team",
        description: "The name of a team that you have added",
        isRequired: true,
      },
    ],
    note: "People who already have an account are not changed.",
    describeRow: ({ email, role, teamName }) =>
      joinDetails(ROLES[role].label, teamName, email),
  },
};
