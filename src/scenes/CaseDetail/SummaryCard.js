import { View } from "react-native";

import Card from "~/components/Card";
import NeedTags from "~/components/NeedTags";
import StatusTag from "~/components/StatusTag";
import TagRow from "~/components/TagRow";
import Text from "~/components/Text";
import { AGE_RANGES, DISPOSITIONS, formatCaseTitle } from "~/domain/caseLabels";
import { formatCount, joinDetails } from "~/domain/formatText";
import { useIsNarrowLayout } from "~/hooks/useIsNarrowLayout";

import RiskTiles from "./RiskTiles";

export default function SummaryCard({ caseRecord }) {
  const isNarrow = useIsNarrowLayout();
  const { status, subjectAgeRange, disposition, consent, needs, addenda } =
    caseRecord;

  return (
    <Card>
      {isNarrow && (
        <TagRow>
          <StatusTag status={status} testID="case-status" />
        </TagRow>
      )}
      <View accessible>
        <Text variant="bodyStrong" numberOfLines={3}>
          {formatCaseTitle(caseRecord)}
        </Text>
        <Text variant="caption" color="onSurfaceVariant">
          {joinDetails(
            `Age ${AGE_RANGES[subjectAgeRange].label.toLowerCase()}`,
            DISPOSITIONS[disposition].label,
            consent ? "Consent given" : "No consent",
            addenda.length > 0 &&
              formatCount(addenda.length, "addendum", "addenda"),
          )}
        </Text>
      </View>
      <RiskTiles scores={caseRecord} />
      <NeedTags needs={needs} />
    </Card>
  );
}
