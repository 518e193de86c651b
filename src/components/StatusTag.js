import { CASE_STATUSES } from "~/domain/caseStatus";
import { useTheme } from "~/theme";

import Tag from "./Tag";

export default function StatusTag({ status, ...tagProps }) {
  const { statusTone } = useTheme();
  const { label, icon } = CASE_STATUSES[status];

  return (
    <Tag label={label} icon={icon} tone={statusTone[status]} {...tagProps} />
  );
}
