import { useState } from "react";

import Button from "~/components/Button";
import EmptyState from "~/components/EmptyState";
import Header from "~/components/Header";
import Screen from "~/components/Screen";
import ExportButton from "~/containers/export/ExportButton";
import PagedList from "~/containers/PagedList";
import QueryBanner from "~/containers/QueryBanner";
import { formatDay } from "~/domain/formatTime";
import { usePagedQuery } from "~/hooks/usePagedQuery";

import { buildAuditQuery, describeFilter, EMPTY_FILTER } from "./auditFilter";
import AuditFilters from "./AuditFilters";
import AuditRow from "./AuditRow";
import EntrySheet from "./EntrySheet";

export default function AuditLog() {
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const [openEntry, setOpenEntry] = useState(null);
  const auditQuery = buildAuditQuery(filter);
  const entries = usePagedQuery({
    queryKey: ["audit", auditQuery],
    fetchPage: (api, cursor) =>
      api.GET("/audit", { params: { query: { ...auditQuery, cursor } } }),
  });

  return (
    <Screen>
      <Header
        title="Audit log"
        subtitle="Entries cannot be changed"
        actions={
          <ExportButton
            title="Export audit log"
            subtitle={describeFilter(filter) || "All entries"}
            description="The file names staff and case numbers, and holds no case contents. This export is logged."
            path="/audit/export"
            query={auditQuery}
            fileName="offramp-audit-log.csv"
          />
        }
      />
      <QueryBanner query={entries} />
      <PagedList
        query={entries}
        getSectionTitle={(entry) => formatDay(entry.at)}
        renderRow={(entry) => (
          <AuditRow entry={entry} onPress={() => setOpenEntry(entry)} />
        )}
        header={<AuditFilters filter={filter} onChange={setFilter} />}
        emptyState={
          <EmptyState
            icon="shield-search"
            title="No entries match"
            message="Check the case number, or try other filters."
          >
            <Button
              label="Clear filters"
              variant="tonal"
              onPress={() => setFilter(EMPTY_FILTER)}
            />
          </EmptyState>
        }
      />
      {openEntry && (
        <EntrySheet
          entry={openEntry}
          onFilterByCase={(caseNumber) =>
            setFilter({ ...EMPTY_FILTER, caseNumber })
          }
          onDismiss={() => setOpenEntry(null)}
        />
      )}
    </Screen>
  );
}
