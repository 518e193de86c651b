import { TeamRankingRow, UserRankingRow } from "./RankingRow";

export const TOP_ROW_COUNT = 4;

/** Returns the individual ranking in `query`, the paged leaderboard. */
export function getUserRanking({ items, firstPage }) {
  return {
    rows: items,
    rowCount: firstPage?.userCount ?? 0,
    ownRow: firstPage?.currentUser,
    getKey: (row) => row.userId,
    Row: UserRankingRow,
  };
}

export function getTeamRanking({ firstPage }, ownTeamId) {
  const rows = firstPage?.teams ?? [];
  return {
    rows,
    rowCount: rows.length,
    ownRow: rows.find((row) => row.teamId === ownTeamId),
    getKey: (row) => row.teamId,
    Row: TeamRankingRow,
  };
}

export function isOwnRowBelowTop({ rows, ownRow, getKey }) {
  const topKeys = rows.slice(0, TOP_ROW_COUNT).map(getKey);
  return Boolean(ownRow) && !topKeys.includes(getKey(ownRow));
}

/** Returns the first rows. The user's row replaces the last one if it is not among them. */
export function getTopRows(ranking) {
  const topRows = ranking.rows.slice(0, TOP_ROW_COUNT);
  return isOwnRowBelowTop(ranking)
    ? [...topRows.slice(0, -1), ranking.ownRow]
    : topRows;
}
