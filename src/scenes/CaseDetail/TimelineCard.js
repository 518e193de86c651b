import { View } from "react-native";

import Card from "~/components/Card";
import Icon from "~/components/Icon";
import Text from "~/components/Text";
import { CASE_STATUSES, isFinalStatus } from "~/domain/caseStatus";
import { makeStyles } from "~/theme";

import AuthorLine from "./AuthorLine";
import NoteBox from "./NoteBox";

function TimelineEntry({ statusEvent, isLast }) {
  const styles = useStyles();
  const isOngoing = isLast && !isFinalStatus(statusEvent.to);

  return (
    <View accessible role="listitem" style={styles.entry}>
      <View style={styles.marker}>
        <Icon
          name={isOngoing ? "record-circle-outline" : "check-circle"}
          size={20}
          color="primary"
        />
        {!isLast && <View style={styles.connector} />}
      </View>
      <View style={[styles.texts, !isLast && styles.textsBeforeEntry]}>
        <Text variant="label">{CASE_STATUSES[statusEvent.to].label}</Text>
        <AuthorLine entry={statusEvent} />
        {statusEvent.note !== "" && <NoteBox note={statusEvent.note} />}
      </View>
    </View>
  );
}

export default function TimelineCard({ statusEvents }) {
  return (
    <Card title="Timeline" icon="timeline-clock-outline">
      <View role="list">
        {statusEvents.map((statusEvent, index) => (
          <TimelineEntry
            key={statusEvent.to}
            statusEvent={statusEvent}
            isLast={index === statusEvents.length - 1}
          />
        ))}
      </View>
    </Card>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  entry: { flexDirection: "row", gap: spacing.sm },
  marker: { alignItems: "center", width: 24 },
  connector: { flex: 1, width: 2, backgroundColor: colors.primary },
  texts: { flex: 1 },
  textsBeforeEntry: { paddingBottom: spacing.md },
}));
