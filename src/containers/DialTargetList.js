import IconTile from "~/components/IconTile";
import ListRow from "~/components/ListRow";
import RowGroup from "~/components/RowGroup";
import { joinDetails } from "~/domain/formatText";
import { useDialer } from "~/hooks/useDialer";

/** One row per element of `targets`. A press dials it, then calls `onDial`. */
export default function DialTargetList({ targets, onDial }) {
  const dialTarget = useDialer();

  function handlePress(target) {
    dialTarget(target);
    onDial?.();
  }

  return (
    <RowGroup>
      {targets.map((target) => (
        <ListRow
          key={target.url}
          aria-label={joinDetails(`Call ${target.label}`, target.description)}
          leading={<IconTile isRound icon="phone" />}
          title={target.label}
          subtitle={target.description}
          onPress={() => handlePress(target)}
        />
      ))}
    </RowGroup>
  );
}
