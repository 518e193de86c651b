import { useState } from "react";

import EmptyState from "~/components/EmptyState";
import Header from "~/components/Header";
import Screen from "~/components/Screen";
import ScrollContent from "~/components/ScrollContent";
import DebouncedSearchBar from "~/containers/DebouncedSearchBar";
import QueryBanner from "~/containers/QueryBanner";
import { countCodePoints } from "~/domain/textRules";
import { useCurrentSummaries } from "~/hooks/useCurrentSummaries";
import { usePagedQuery } from "~/hooks/usePagedQuery";

import SummaryList from "./SummaryList";

const MIN_QUERY_LENGTH = 2;
// Longer than for a local search, because each request writes an audit entry.
const SEARCH_DELAY_MS = 400;

function SearchResults({ query, onOpenCase }) {
  const list = usePagedQuery({
    queryKey: ["caseSearch", query],
    fetchPage: (api, cursor) =>
      api.POST("/cases/search", { body: { query, cursor } }),
  });
  const rows = useCurrentSummaries(list.items);

  return (
    <>
      <QueryBanner query={list} />
      <SummaryList
        list={list}
        rows={rows}
        emptyState={
          <EmptyState
            icon="file-search-outline"
            title="No cases found"
            message="Check the spelling, or try a case number such as 7F3A-91C2."
          />
        }
        onOpenCase={onOpenCase}
      />
    </>
  );
}

export default function CaseSearch({ onOpenCase, onClose }) {
  const [query, setQuery] = useState("");

  return (
    <Screen>
      <Header
        title="Search cases"
        subtitle="All statuses · newest first"
        onBack={onClose}
      >
        <DebouncedSearchBar
          autoFocus
          label="Number or name"
          delayMs={SEARCH_DELAY_MS}
          onSearch={setQuery}
        />
      </Header>
      {countCodePoints(query) >= MIN_QUERY_LENGTH ? (
        <SearchResults query={query} onOpenCase={onOpenCase} />
      ) : (
        <ScrollContent>
          <EmptyState
            icon="magnify"
            title="Find a case"
            message="Type a case number, an incident number or the person's name."
          />
        </ScrollContent>
      )}
    </Screen>
  );
}
