import { Fragment } from "react";
import { View } from "react-native";
import { Divider } from "react-native-paper";

import Card from "~/components/Card";
import Text from "~/components/Text";

import AuthorLine from "./AuthorLine";

/** `onAdd` is null when the footer already offers that action. */
export default function AddendaCard({ addenda, onAdd }) {
  return (
    <Card
      title="Addenda"
      icon="note-text-outline"
      action={
        onAdd && { label: "Add", "aria-label": "Add addendum", onPress: onAdd }
      }
    >
      {addenda.length === 0 && (
        <Text variant="caption" color="onSurfaceVariant">
          A submitted assessment cannot be edited. Add an addendum to correct it
          or add a detail.
        </Text>
      )}
      {addenda.map((addendum, index) => (
        <Fragment key={addendum.id}>
          {index > 0 && <Divider bold />}
          <View accessible>
            <Text>{addendum.text}</Text>
            <AuthorLine entry={addendum} />
          </View>
        </Fragment>
      ))}
    </Card>
  );
}
