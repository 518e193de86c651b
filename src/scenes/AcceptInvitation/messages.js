export const INVALID_INVITATION_MESSAGE =
  "This code is wrong, used or expired. Check it, or ask your admin for a new invitation.";
