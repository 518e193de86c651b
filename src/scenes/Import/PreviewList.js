import { useMemo } from "react";

import DataList from "~/components/DataList";
import IconTile from "~/components/IconTile";
import ListRow from "~/components/ListRow";
import Tag from "~/components/Tag";
import TagRow from "~/components/TagRow";
import { formatNumber, joinDetails } from "~/domain/formatText";

import { getRowErrorMessage } from "./importMessages";

/** In display order. Skipped rows come first, because they need the admin's attention. */
const ACTIONS = {
  skip: { label: "Skipped", icon: "alert-outline", tone: "orange" },
  create: { label: "New", icon: "plus", tone: "green" },
  update: { label: "Updated", icon: "pencil-outline", tone: "blue" },
  unchanged: { label: "Unchanged", icon: "equal", tone: "gray" },
};

function groupRows({ rows, rowErrors }) {
  const allRows = [
    ...rowErrors.map((rowError) => ({ ...rowError, action: "skip" })),
    ...rows,
  ];
  return Object.keys(ACTIONS)
    .map((action) => allRows.filter((row) => row.action === action))
    .filter((group) => group.length > 0);
}

export default function PreviewList({ result, describeRow }) {
  const groups = useMemo(() => groupRows(result), [result]);

  function renderRow(row) {
    const { icon, tone } = ACTIONS[row.action];
    const isSkipped = row.action === "skip";
    return (
      <ListRow
        leading={<IconTile icon={icon} tone={tone} />}
        title={joinDetails(isSkipped && `Line ${row.line}`, row.name)}
        subtitle={isSkipped ? getRowErrorMessage(row) : describeRow(row)}
      />
    );
  }

  return (
    <DataList
      items={groups.flat()}
      getKey={(row) => `${row.action}-${row.line}`}
      getSectionTitle={(row) => ACTIONS[row.action].label}
      renderRow={renderRow}
      header={
        <TagRow>
          {groups.map((group) => {
            const { label, tone } = ACTIONS[group[0].action];
            return (
              <Tag
                key={label}
                label={`${formatNumber(group.length)} ${label.toLowerCase()}`}
                tone={tone}
              />
            );
          })}
        </TagRow>
      }
    />
  );
}
