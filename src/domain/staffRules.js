import { number, object, string } from "yup";

import { emailSchema } from "./accountRules";
import { buildTextSchema, MAX_LENGTHS } from "./textRules";

export const USER_STATUSES = {
  active: { label: "Active", icon: "check", tone: "green" },
  invited: { label: "Invited", icon: "email-outline", tone: "blue" },
  locked: { label: "Locked", icon: "lock-outline", tone: "red" },
  deactivated: {
    label: "Deactivated",
    icon: "account-off-outline",
    tone: "gray",
  },
};

export const userSchema = object({
  displayName: buildTextSchema(MAX_LENGTHS.name).required("Enter a name."),
  role: string().required(),
  teamId: string()
    .nullable()
    .when("role", {
      is: "responder",
      then: (schema) => schema.required("Choose the responder's team."),
    }),
});

export const invitationSchema = userSchema.shape({ email: emailSchema });

export const teamSchema = object({
  name: buildTextSchema(MAX_LENGTHS.name).required("Enter a name."),
  discipline: string().required("Choose police or fire."),
  streakResetGapDays: number().required(),
});
