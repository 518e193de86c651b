import Button from "~/components/Button";
import Footer from "~/components/Footer";
import Header from "~/components/Header";
import Notice from "~/components/Notice";
import Screen from "~/components/Screen";
import { useSnackbar } from "~/components/SnackbarHost";
import { formatCount, joinDetails } from "~/domain/formatText";

import { getFileErrorMessage } from "./importMessages";
import Instructions from "./Instructions";
import PreviewList from "./PreviewList";
import { RECORD_TYPES } from "./recordTypes";
import { useImport } from "./useImport";

const countChanges = ({ createdCount, updatedCount }) =>
  createdCount + updatedCount;

export default function Import({ navigation, route }) {
  const recordType = RECORD_TYPES[route.params.recordType];
  const { title, noun, confirmVerb, completedVerb } = recordType;
  const showSnackbar = useSnackbar();
  const { pickFile, preview, confirmation, error } = useImport(recordType.path);
  const result = preview.data?.result;
  const changeCount = result ? countChanges(result) : 0;

  function closeScreen(importResult) {
    showSnackbar(
      `${completedVerb} ${formatCount(countChanges(importResult), noun)}`,
    );
    navigation.goBack();
  }

  function renderNotice() {
    if (error) {
      return <Notice tone="red" message={getFileErrorMessage(error)} />;
    }
    return (
      result &&
      changeCount === 0 && (
        <Notice message="This file has nothing new to import." />
      )
    );
  }

  return (
    <Screen>
      <Header
        title={title}
        subtitle={joinDetails(result && "Preview", preview.variables?.name)}
        onBack={navigation.goBack}
      />
      {result ? (
        <PreviewList result={result} describeRow={recordType.describeRow} />
      ) : (
        <Instructions recordType={recordType} />
      )}
      <Footer notice={renderNotice()}>
        <Button
          label={changeCount > 0 ? "Change file" : "Choose a CSV file"}
          variant={changeCount > 0 ? "tonal" : "primary"}
          isLoading={preview.isPending}
          disabled={confirmation.isPending}
          onPress={pickFile}
        />
        {changeCount > 0 && (
          <Button
            label={`${confirmVerb} ${formatCount(changeCount, noun)}`}
            isLoading={confirmation.isPending}
            onPress={() =>
              confirmation.mutate(undefined, { onSuccess: closeScreen })
            }
          />
        )}
      </Footer>
    </Screen>
  );
}
