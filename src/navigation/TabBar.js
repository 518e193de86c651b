import { BottomNavigation, TouchableRipple } from "react-native-paper";

import { makeStyles, useTheme } from "~/theme";

import { TABS } from "./tabs";

function renderTab({
  key,
  route,
  accessibilityState,
  style,
  onPress,
  children,
}) {
  return (
    <TouchableRipple
      key={key}
      role="tab"
      aria-label={route.title}
      aria-selected={accessibilityState.selected}
      style={style}
      onPress={onPress}
    >
      {children}
    </TouchableRipple>
  );
}

export default function TabBar({ tabNames, activeTabName, onSelect }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const routes = tabNames.map((tabName) => ({
    key: tabName,
    title: TABS[tabName].title,
    focusedIcon: TABS[tabName].icon,
  }));

  return (
    <BottomNavigation.Bar
      keyboardHidesNavigationBar
      navigationState={{ index: tabNames.indexOf(activeTabName), routes }}
      activeColor={colors.primary}
      inactiveColor={colors.onSurfaceVariant}
      renderTouchable={renderTab}
      style={styles.bar}
      activeIndicatorStyle={styles.indicator}
      onTabPress={({ route }) => onSelect(route.key)}
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: {
    borderTopWidth: 1,
    borderTopColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  indicator: { width: 56 },
}));
