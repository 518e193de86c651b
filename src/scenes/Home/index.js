import { useEffect } from "react";

import Button from "~/components/Button";
import DataList from "~/components/DataList";
import EmptyState from "~/components/EmptyState";
import Header from "~/components/Header";
import Screen from "~/components/Screen";
import CaseRow from "~/containers/CaseRow";
import NotificationBell from "~/containers/NotificationBell";
import SessionExpiryBanner from "~/containers/SessionExpiryBanner";
import SyncBanner from "~/containers/SyncBanner";
import { joinDetails } from "~/domain/formatText";
import { formatRecentTime } from "~/domain/formatTime";
import { DISCIPLINES } from "~/domain/staffLabels";
import { useCases } from "~/hooks/useCases";
import { useCurrentTime } from "~/hooks/useCurrentTime";
import { useDrafts } from "~/hooks/useDrafts";
import { useDownloadError } from "~/hooks/useDownloadError";
import { useNotificationPermission } from "~/hooks/useNotificationPermission";
import { useRuntime } from "~/hooks/useRuntime";
import { useUser } from "~/hooks/useUser";
import { useUserData } from "~/hooks/useUserData";

import DraftRow from "./DraftRow";
import WeeklyStats from "./WeeklyStats";

const RECENT_CASE_COUNT = 5;

const isDraft = (item) => "values" in item;

// A reopened case is listed twice under one ID: as a draft and as a case.
const getItemKey = (item) => (isDraft(item) ? `draft-${item.id}` : item.id);

function renderRow(item, now) {
  return isDraft(item) ? (
    <DraftRow draft={item} />
  ) : (
    <CaseRow
      caseRecord={item}
      timeLabel={formatRecentTime(item.encounterAt, now)}
    />
  );
}

function useNotificationPermissionRequest() {
  const { notifications } = useRuntime();
  const permission = useNotificationPermission();

  useEffect(() => {
    if (permission === "undetermined") {
      notifications.requestPermission();
    }
  }, [notifications, permission]);
}

export default function Home({ navigation }) {
  const { displayName, teamName, discipline } = useUser();
  const { sync, queryClient } = useUserData();
  const drafts = useDrafts();
  const { cases, isLoading } = useCases();
  const error = useDownloadError();
  const now = useCurrentTime();
  useNotificationPermissionRequest();

  const items = [...drafts, ...cases.slice(0, RECENT_CASE_COUNT)];
  const isFirstUse = items.length === 0 && !isLoading && !error;
  const seeAllAction = {
    label: "See all",
    "aria-label": "See all cases",
    onPress: () => navigation.navigate("AllCases"),
  };
  const newAssessmentButton = (
    <Button
      label="New assessment"
      icon="plus-circle"
      size="large"
      onPress={() => navigation.navigate("Assessment")}
    />
  );

  function refreshHome() {
    queryClient.invalidateQueries({ queryKey: ["leaderboard"] });
    return sync.syncNow();
  }

  return (
    <Screen>
      <Header
        title={displayName}
        subtitle={joinDetails(teamName, DISCIPLINES[discipline].label)}
        maxLineCount={1}
        actions={<NotificationBell />}
      >
        {!isFirstUse && <WeeklyStats />}
      </Header>
      <SessionExpiryBanner />
      <SyncBanner />
      <DataList
        items={items}
        getKey={getItemKey}
        getSectionTitle={(item) => (isDraft(item) ? "Drafts" : "Recent cases")}
        getSectionAction={(item) => (isDraft(item) ? null : seeAllAction)}
        renderRow={(item) => renderRow(item, now)}
        header={!isFirstUse && newAssessmentButton}
        emptyState={
          <EmptyState
            icon="clipboard-text-outline"
            title="No assessments yet"
            message="Record your first encounter. It works without a signal and sends itself later."
          >
            {newAssessmentButton}
          </EmptyState>
        }
        isLoading={isLoading}
        error={error}
        onRefresh={refreshHome}
      />
    </Screen>
  );
}
