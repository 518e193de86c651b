import AuditLog from "~/scenes/AuditLog";
import Home from "~/scenes/Home";
import Leaderboard from "~/scenes/Leaderboard";
import Outcomes from "~/scenes/Outcomes";
import Queue from "~/scenes/Queue";
import Services from "~/scenes/Services";
import Settings from "~/scenes/Settings";
import Users from "~/scenes/Users";

export const TABS = {
  Home: { title: "Home", icon: "home-outline", Scene: Home },
  Queue: { title: "Queue", icon: "tray-full", Scene: Queue },
  Outcomes: { title: "Outcomes", icon: "chart-box-outline", Scene: Outcomes },
  Users: { title: "Users", icon: "account-group-outline", Scene: Users },
  Services: { title: "Services", icon: "hand-heart-outline", Scene: Services },
  Leaderboard: { title: "Leaderboard", icon: "podium", Scene: Leaderboard },
  AuditLog: { title: "Audit log", icon: "shield-search", Scene: AuditLog },
  Settings: { title: "Settings", icon: "cog-outline", Scene: Settings },
};
