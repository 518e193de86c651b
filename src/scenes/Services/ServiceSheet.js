import BottomSheet from "~/components/BottomSheet";
import Button from "~/components/Button";
import LabeledValue from "~/components/LabeledValue";
import NeedTags from "~/components/NeedTags";
import DialTargetList from "~/containers/DialTargetList";
import { parseDialTargets } from "~/domain/dialTargets";

const MISSING_VALUE = "Not listed";

/** Shows every field of `service` untruncated. `onEdit` is null for a user who may not edit. */
export default function ServiceSheet({ service, onEdit, onDismiss }) {
  const targets = parseDialTargets(service.phone);
  const isPhoneOneNumber = targets[0]?.label === service.phone;

  return (
    <BottomSheet
      title={service.name}
      subtitle={!service.active && "Inactive. Only admins can see it."}
      footer={
        onEdit && (
          <Button label="Edit service" icon="pencil-outline" onPress={onEdit} />
        )
      }
      onDismiss={onDismiss}
    >
      <NeedTags needs={service.categories} />
      {targets.length > 0 && <DialTargetList targets={targets} />}
      <LabeledValue label="Hours" value={service.hours || MISSING_VALUE} />
      <LabeledValue label="Address" value={service.address || MISSING_VALUE} />
      {!isPhoneOneNumber && (
        <LabeledValue label="Phone" value={service.phone || MISSING_VALUE} />
      )}
    </BottomSheet>
  );
}
