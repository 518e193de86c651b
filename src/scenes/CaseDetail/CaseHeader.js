import { View } from "react-native";

import Header from "~/components/Header";
import StatusTag from "~/components/StatusTag";
import { joinDetails } from "~/domain/formatText";
import { formatDateTime } from "~/domain/formatTime";
import { useIsNarrowLayout } from "~/hooks/useIsNarrowLayout";
import { makeStyles } from "~/theme";

/** In the narrow layout, SummaryCard shows the status instead. */
export default function CaseHeader({ title, caseRecord, onBack }) {
  const styles = useStyles();
  const isNarrow = useIsNarrowLayout();
  const { encounterAt, teamName, status } = caseRecord;

  return (
    <Header
      title={title}
      subtitle={joinDetails(formatDateTime(encounterAt), teamName)}
      maxLineCount={1}
      actions={
        !isNarrow && (
          <View style={styles.status}>
            <StatusTag status={status} testID="case-status" />
          </View>
        )
      }
      onBack={onBack}
    />
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  status: { marginHorizontal: spacing.xs },
}));
