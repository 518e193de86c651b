import DispositionFields from "./DispositionFields";
import EncounterFields from "./EncounterFields";
import NarrativeFields from "./NarrativeFields";
import NeedsFields from "./NeedsFields";
import RiskFields from "./RiskFields";
import SubjectFields from "./SubjectFields";

/** Maps a section's name to the component for the fields that both templates share. */
export const SECTION_FIELDS = {
  encounter: EncounterFields,
  subject: SubjectFields,
  risk: RiskFields,
  needs: NeedsFields,
  disposition: DispositionFields,
  narrative: NarrativeFields,
};
