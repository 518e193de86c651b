import { FlatList, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { makeStyles, useTheme } from "~/theme";

import ErrorState from "./ErrorState";
import GroupedRow from "./GroupedRow";
import ListSkeleton from "./ListSkeleton";
import PullToRefresh from "./PullToRefresh";
import SectionTitle from "./SectionTitle";
import Spinner from "./Spinner";

// A batch of rows renders in one task, which a keystroke must wait for.
const ROW_BATCH_SIZE = 3;

/**
 * A virtualized card of rows with pull to refresh. Without `items` it shows a skeleton
 * (`isLoading`), then `error` with Retry, then `emptyState`. Consecutive items with the same
 * `getSectionTitle(item)` form a titled section, whose first item gives it `getSectionAction(item)`.
 * `header` and `footer` scroll with the rows. `initialRowCount` is the number of rows that fill the screen.
 */
export default function DataList({
  items,
  renderRow,
  getKey = (item) => item.id,
  getSectionTitle = () => null,
  getSectionAction = () => null,
  initialRowCount,
  header,
  footer,
  emptyState,
  isLoading = false,
  isLoadingMore = false,
  error,
  onRefresh,
  onEndReached,
}) {
  const styles = useStyles();
  const { spacing } = useTheme();
  const insets = useSafeAreaInsets();

  function renderItem({ item, index }) {
    const title = getSectionTitle(item);
    const isFirst = index === 0 || getSectionTitle(items[index - 1]) !== title;
    const isLast =
      index === items.length - 1 || getSectionTitle(items[index + 1]) !== title;

    return (
      <>
        {isFirst && title && (
          <SectionTitle
            title={title}
            action={getSectionAction(item)}
            style={[styles.sectionTitle, index > 0 && styles.laterSectionTitle]}
          />
        )}
        <GroupedRow isFirst={isFirst} isLast={isLast}>
          {renderRow(item)}
        </GroupedRow>
      </>
    );
  }

  function renderPlaceholder() {
    if (isLoading) {
      return <ListSkeleton />;
    }
    return error ? (
      <ErrorState error={error} onRetry={onRefresh} />
    ) : (
      emptyState
    );
  }

  return (
    <FlatList
      tabIndex={0}
      data={items}
      keyExtractor={getKey}
      renderItem={renderItem}
      windowSize={5}
      initialNumToRender={initialRowCount}
      maxToRenderPerBatch={ROW_BATCH_SIZE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        { paddingBottom: insets.bottom + spacing.xs },
      ]}
      ListHeaderComponent={
        header ? <View style={styles.header}>{header}</View> : null
      }
      ListEmptyComponent={renderPlaceholder()}
      ListFooterComponent={
        <View style={styles.footer}>
          {isLoadingMore && <Spinner aria-label="Loading more" />}
          {footer}
        </View>
      }
      refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
      onEndReached={onEndReached}
    />
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  content: { flexGrow: 1, padding: spacing.lg },
  header: { gap: spacing.md, marginBottom: spacing.md },
  footer: { gap: spacing.md, marginVertical: spacing.md },
  sectionTitle: { marginBottom: spacing.md },
  laterSectionTitle: { marginTop: spacing.lg },
}));
