import { View } from "react-native";
import { Divider } from "react-native-paper";

import Tag from "~/components/Tag";
import Text from "~/components/Text";
import CallButton from "~/containers/CallButton";
import { formatPhoneSummary } from "~/domain/dialTargets";
import { makeStyles } from "~/theme";

import NoteBox from "./NoteBox";
import OutcomeTag from "./OutcomeTag";

export default function ReferralRow({ referral, isCaseQueued, hasDivider }) {
  const styles = useStyles();
  const { serviceName, servicePhone, outcome, note, isPending } = referral;

  return (
    <>
      {hasDivider && <Divider bold />}
      <View>
        <View style={styles.row}>
          <View accessible style={styles.texts}>
            <Text variant="bodyStrong">{serviceName}</Text>
            <View style={styles.details}>
              <OutcomeTag outcome={outcome} />
              {servicePhone !== "" && (
                <Text
                  variant="caption"
                  color="onSurfaceVariant"
                  style={styles.phone}
                >
                  {formatPhoneSummary(servicePhone)}
                </Text>
              )}
              {isPending && !isCaseQueued && (
                <Tag label="Not sent yet" icon="cloud-upload-outline" />
              )}
            </View>
          </View>
          <CallButton name={serviceName} phoneText={servicePhone} />
        </View>
        {note !== "" && <NoteBox note={note} />}
      </View>
    </>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  texts: { flex: 1, gap: spacing.xs },
  details: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  phone: { maxWidth: "100%" },
}));
