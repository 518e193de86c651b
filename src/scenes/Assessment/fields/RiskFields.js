import ChoiceField from "~/containers/fields/ChoiceField";
import { RISK_TYPES } from "~/domain/caseLabels";

import CrisisLineNotice from "./CrisisLineNotice";
import RiskScale from "./RiskScale";

function RiskField({ name }) {
  return (
    <ChoiceField
      name={name}
      label={RISK_TYPES[name].label}
      component={RiskScale}
    />
  );
}

export default function RiskFields() {
  return (
    <>
      <RiskField name="riskSuicide" />
      <CrisisLineNotice />
      <RiskField name="riskViolence" />
      <RiskField name="riskMedical" />
    </>
  );
}
