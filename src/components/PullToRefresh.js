import { useState } from "react";
import { RefreshControl } from "react-native";

import { useTheme } from "~/theme";

/** A scroll view's `refreshControl`. It spins until the promise from `onRefresh` settles. */
export default function PullToRefresh({ onRefresh, ...refreshControlProps }) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    try {
      await onRefresh();
    } finally {
      setIsRefreshing(false);
    }
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      colors={[colors.primary]}
      tintColor={colors.primary}
      progressBackgroundColor={colors.surface}
      onRefresh={handleRefresh}
      {...refreshControlProps}
    />
  );
}
