import { useState } from "react";

import BottomSheet from "~/components/BottomSheet";
import IconButton from "~/components/IconButton";
import { parseDialTargets } from "~/domain/dialTargets";
import { useDialer } from "~/hooks/useDialer";

import DialTargetList from "./DialTargetList";

/** Dials the number in `phoneText`, or asks which one if it holds several. Renders nothing if it holds none. */
export default function CallButton({ name, phoneText }) {
  const dialTarget = useDialer();
  const [isChoosing, setIsChoosing] = useState(false);
  const targets = parseDialTargets(phoneText);

  if (targets.length === 0) {
    return null;
  }
  return (
    <>
      <IconButton
        icon="phone"
        label={`Call ${name}`}
        variant="tonal"
        onPress={() =>
          targets.length > 1 ? setIsChoosing(true) : dialTarget(targets[0])
        }
      />
      {isChoosing && (
        <BottomSheet
          title="Choose a number"
          subtitle={name}
          onDismiss={() => setIsChoosing(false)}
        >
          <DialTargetList
            targets={targets}
            onDial={() => setIsChoosing(false)}
          />
        </BottomSheet>
      )}
    </>
  );
}
