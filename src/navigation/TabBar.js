import { BottomNavigation, TouchableRipple } from "react-native-paper";

import Icon from "~/components/Icon";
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

function renderIcon({ route, color }) {
  return <Icon name={TABS[route.key].icon} color={color} />;
}

export default function TabBar({ tabNames, activeTabName, onSelect }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const routes = tabNames.map((tabName) => ({
    key: tabName,
    title: TABS[tabName].title,
  }));

  return (
    <BottomNavigation.Bar
      keyboardHidesNavigationBar
      navigationState={{ index: tabNames.indexOf(activeTabName), routes }}
      activeColor={colors.primary}
      inactiveColor={colors.onSurfaceVariant}
      renderIcon={renderIcon}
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
