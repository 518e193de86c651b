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

/** Returns the first rows. `ownRow` replaces the last one if it is not among them. */
export function getTopRows({ rows, ownRow, getKey }) {
  const topRows = rows.slice(0, TOP_ROW_COUNT);
  if (!ownRow || topRows.some((row) => getKey(row) === getKey(ownRow))) {
    return topRows;
  }
  return [...topRows.slice(0, -1), ownRow];
}
