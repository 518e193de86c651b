import { NEEDS } from "~/domain/caseLabels";

import Tag from "./Tag";
import TagRow from "./TagRow";

export default function NeedTags({ needs }) {
  return (
    <TagRow>
      {needs.map((need) => (
        <Tag key={need} label={NEEDS[need].label} icon={NEEDS[need].icon} />
      ))}
    </TagRow>
  );
}
