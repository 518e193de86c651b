import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";

import Button from "~/components/Button";
import ButtonRow from "~/components/ButtonRow";
import IconTile from "~/components/IconTile";
import ListRow from "~/components/ListRow";
import RowGroup from "~/components/RowGroup";
import SectionTitle from "~/components/SectionTitle";
import Text from "~/components/Text";
import { makeStyles } from "~/theme";

function StepActions({ step: { primaryAction, importRecordType } }) {
  const styles = useStyles();
  const navigation = useNavigation();

  return (
    <View style={styles.actions}>
      <ButtonRow>
        {importRecordType && (
          <Button
            label="Import"
            variant="tonal"
            onPress={() =>
              navigation.navigate("Import", { recordType: importRecordType })
            }
          />
        )}
        <Button
          label={primaryAction.label}
          onPress={() => navigation.navigate(primaryAction.routeName)}
        />
      </ButtonRow>
    </View>
  );
}

export default function SetupChecklist({ steps }) {
  const nextStep = steps.find(({ isDone }) => !isDone);
  const doneCount = steps.filter(({ isDone }) => isDone).length;

  return (
    <>
      <SectionTitle
        title="Set up your agency"
        accessory={
          <Text variant="caption" color="onSurfaceVariant">
            {doneCount} of {steps.length} done
          </Text>
        }
      />
      <RowGroup>
        {steps.map((step) => (
          <View key={step.title}>
            <ListRow
              leading={
                step.isDone ? (
                  <IconTile icon="check" tone="green" />
                ) : (
                  <IconTile
                    icon={step.icon}
                    tone={step === nextStep ? "blue" : "gray"}
                  />
                )
              }
              title={step.title}
              subtitle={step.isDone ? "Done" : step.description}
            />
            {step === nextStep && <StepActions step={step} />}
          </View>
        ))}
      </RowGroup>
    </>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  actions: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
}));
