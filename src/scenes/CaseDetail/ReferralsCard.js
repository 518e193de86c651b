import { useNavigation } from "@react-navigation/native";

import Card from "~/components/Card";
import Text from "~/components/Text";
import { canAddReferral, MAX_REFERRAL_COUNT } from "~/domain/referrals";

import ReferralRow from "./ReferralRow";

export default function ReferralsCard({ caseRecord }) {
  const navigation = useNavigation();
  const { id: caseId, status, consent, referrals } = caseRecord;

  return (
    <Card
      title="Referrals"
      icon="hand-heart-outline"
      accessory={
        referrals.length >= MAX_REFERRAL_COUNT && (
          <Text variant="caption" color="onSurfaceVariant">
            {referrals.length} of {MAX_REFERRAL_COUNT}
          </Text>
        )
      }
      action={
        canAddReferral(caseRecord) && {
          label: "Add",
          "aria-label": "Add referral",
          onPress: () => navigation.navigate("ReferralPicker", { caseId }),
        }
      }
    >
      {referrals.length === 0 && (
        <Text variant="caption" color="onSurfaceVariant">
          {consent
            ? "No referrals yet."
            : "Referrals need consent, which was not given."}
        </Text>
      )}
      {referrals.map((referral, index) => (
        <ReferralRow
          key={referral.id}
          referral={referral}
          isCaseQueued={status === "queued"}
          hasDivider={index > 0}
        />
      ))}
    </Card>
  );
}
