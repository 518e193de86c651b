export const DISCIPLINES = {
  police: { label: "Police", icon: "police-badge-outline", tone: "blue" },
  fire: { label: "Fire", icon: "fire-truck", tone: "orange" },
};

export const ROLES = {
  responder: {
    label: "Responder",
    description: "Records assessments and makes referrals",
  },
  coordinator: {
    label: "Coordinator",
    description: "Follows every case to resolution",
  },
  admin: {
    label: "Admin",
    description: "Manages the agency, and never sees case contents",
  },
};
