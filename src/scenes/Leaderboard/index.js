import { useState } from "react";

import Header from "~/components/Header";
import HeaderTabs from "~/components/HeaderTabs";
import Screen from "~/components/Screen";
import NotificationBell from "~/containers/NotificationBell";
import QueryBanner from "~/containers/QueryBanner";
import { joinDetails } from "~/domain/formatText";
import { usePagedQuery } from "~/hooks/usePagedQuery";
import { useUser } from "~/hooks/useUser";

import RankingList from "./RankingList";

const PERIOD_OPTIONS = [
  { value: "week", label: "This week" },
  { value: "month", label: "This month" },
];

function formatStreak({ current, best }) {
  return joinDetails(
    current > 0 ? `${current}-day streak` : "No current streak",
    best > 0 && `best ${best}`,
  );
}

export default function Leaderboard() {
  const { agencyName } = useUser();
  const [period, setPeriod] = useState("week");
  const query = usePagedQuery({
    queryKey: ["leaderboard", period],
    offlineName: `leaderboard-${period}`,
    itemsKey: "users",
    fetchPage: (api, cursor) =>
      api.GET("/leaderboard", { params: { query: { period, cursor } } }),
  });
  const leaderboard = query.firstPage;

  return (
    <Screen>
      <Header
        title="Leaderboard"
        subtitle={
          leaderboard?.currentUser
            ? formatStreak(leaderboard.streak)
            : agencyName
        }
        actions={<NotificationBell />}
      >
        <HeaderTabs
          label="Period"
          options={PERIOD_OPTIONS}
          value={period}
          onChange={setPeriod}
        />
      </Header>
      <QueryBanner query={query} />
      <RankingList query={query} />
    </Screen>
  );
}
