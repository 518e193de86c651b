import { View } from "react-native";

import Button from "~/components/Button";
import ButtonRow from "~/components/ButtonRow";
import IconTile from "~/components/IconTile";
import ListRow from "~/components/ListRow";
import Tag from "~/components/Tag";
import Text from "~/components/Text";
import { joinDetails } from "~/domain/formatText";
import { formatRecentTime } from "~/domain/formatTime";
import { makeStyles } from "~/theme";

import { describeFailure, describeItem } from "./describeItem";

/** An unsent change. A flagged one can be discarded, and reopened if `onReopen` is given. */
export default function OutboxRow({ item, onReopen, onDiscard }) {
  const styles = useStyles();
  const { icon, title, detail } = describeItem(item);
  const failure = describeFailure(item);
  const { isFlagged } = item;

  return (
    <>
      <ListRow
        leading={<IconTile icon={icon} tone={isFlagged ? "red" : "blue"} />}
        title={title}
        subtitle={joinDetails(formatRecentTime(item.createdAt), detail)}
        minTextWidth={124}
        trailing={
          isFlagged ? (
            <Tag label="Not sent" icon="alert-circle-outline" tone="red" />
          ) : (
            <Tag label="Waiting" icon="cloud-upload-outline" tone="yellow" />
          )
        }
      />
      {failure && (
        <View style={styles.failure}>
          <Text
            variant={isFlagged ? "label" : "caption"}
            color={isFlagged ? "error" : "onSurfaceVariant"}
          >
            {failure}
          </Text>
          {isFlagged && (
            <ButtonRow>
              <Button
                label="Discard"
                aria-label={`Discard ${title.toLowerCase()}`}
                variant="dangerTonal"
                size="small"
                onPress={onDiscard}
              />
              {onReopen && (
                <Button
                  label="Reopen and fix"
                  icon="pencil-outline"
                  variant="tonal"
                  size="small"
                  onPress={onReopen}
                />
              )}
            </ButtonRow>
          )}
        </View>
      )}
    </>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  failure: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
}));
