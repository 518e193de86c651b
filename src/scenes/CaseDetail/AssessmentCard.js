import { View } from "react-native";
import { Divider } from "react-native-paper";

import Card from "~/components/Card";
import LabeledValue from "~/components/LabeledValue";
import Text from "~/components/Text";
import CallButton from "~/containers/CallButton";
import { buildAnswerSections } from "~/domain/assessmentAnswers";
import { makeStyles } from "~/theme";

function Section({ title, children }) {
  const styles = useStyles();

  return (
    <>
      <Divider bold />
      <View style={styles.section}>
        <Text role="heading" variant="label" color="primary">
          {title}
        </Text>
        {children}
      </View>
    </>
  );
}

function Answer({ label, value, isPhoneNumber = false }) {
  const styles = useStyles();

  return (
    <View style={[styles.answer, isPhoneNumber && styles.fullWidth]}>
      <View style={styles.answerText}>
        <LabeledValue label={label} value={value} />
      </View>
      {isPhoneNumber && <CallButton name="the person" phoneText={value} />}
    </View>
  );
}

export default function AssessmentCard({ caseRecord }) {
  const styles = useStyles();

  return (
    <Card
      title="Assessment"
      icon="lock-outline"
      accessory={
        <Text variant="caption" color="onSurfaceVariant">
          Read-only
        </Text>
      }
    >
      {buildAnswerSections(caseRecord).map(({ title, answers }) => (
        <Section key={title} title={title}>
          <View style={styles.answers}>
            {answers.map((answer) => (
              <Answer key={answer.label} {...answer} />
            ))}
          </View>
        </Section>
      ))}
      <Section title="Narrative">
        <Text color={caseRecord.narrative ? "onSurface" : "onSurfaceVariant"}>
          {caseRecord.narrative || "No narrative was written."}
        </Text>
      </Section>
    </Card>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  section: { gap: spacing.sm },
  answers: { flexDirection: "row", flexWrap: "wrap", rowGap: spacing.md },
  // Two short answers share a line, and a longer one takes its own. At exactly 50%, rounding can wrap both.
  answer: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    minWidth: "49.9%",
    maxWidth: "100%",
  },
  fullWidth: { width: "100%" },
  answerText: { flexShrink: 1, paddingRight: spacing.sm },
}));
