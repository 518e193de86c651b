import { useState } from "react";

import EmptyState from "~/components/EmptyState";
import RowGroup from "~/components/RowGroup";
import PagedList from "~/containers/PagedList";
import { useUser } from "~/hooks/useUser";
import { makeStyles } from "~/theme";

import Achievements from "./Achievements";
import RankingControls from "./RankingControls";
import {
  getTeamRanking,
  getTopRows,
  getUserRanking,
  isOwnRowBelowTop,
  TOP_ROW_COUNT,
} from "./rankings";

/** The top of a ranking with the badges below it, or the whole ranking with the user's row pinned. */
export default function RankingList({ query }) {
  const styles = useStyles();
  const { teamId } = useUser();
  const [view, setView] = useState({ isTeams: false, isExpanded: false });
  const ranking = view.isTeams
    ? getTeamRanking(query, teamId)
    : getUserRanking(query);
  const { rows, rowCount, ownRow, getKey, Row } = ranking;

  return (
    <>
      <PagedList
        query={query}
        isPagingEnabled={view.isExpanded && !view.isTeams}
        items={view.isExpanded ? rows : getTopRows(ranking)}
        getKey={getKey}
        renderRow={(row) => <Row ranking={row} />}
        header={
          <RankingControls
            view={view}
            rowCount={rowCount}
            canExpand={rowCount > TOP_ROW_COUNT}
            onChange={setView}
          />
        }
        footer={
          rowCount > 0 &&
          !view.isExpanded && <Achievements leaderboard={query.firstPage} />
        }
        emptyState={
          <EmptyState
            icon="podium"
            title="No rankings yet"
            message="Rankings start when your agency's responders join."
          />
        }
      />
      {view.isExpanded && isOwnRowBelowTop(ranking) && (
        <RowGroup style={styles.pinnedRow}>
          <Row ranking={ownRow} />
        </RowGroup>
      )}
    </>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  pinnedRow: {
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.outlineVariant,
  },
}));
