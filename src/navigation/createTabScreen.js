import { useIsFocused } from "@react-navigation/native";
import { Activity, useState } from "react";

import Screen from "~/components/Screen";
import { useHardwareBack } from "~/components/useHardwareBack";
import { useNotificationTap } from "~/hooks/useNotificationTap";

import TabBar from "./TabBar";
import { TABS } from "./tabs";

// A component, so that a change of focus does not re-render the tabs.
function BackButtonHandler({ onBack }) {
  useHardwareBack(onBack, useIsFocused());
  return null;
}

/**
 * Returns a stack's first screen. It shows the tab in `route.params.tabName`, one of `tabNames`.
 * A hidden tab keeps its state and suspends its effects, so it refreshes when shown again.
 */
export function createTabScreen(tabNames) {
  const [firstTabName] = tabNames;

  return function TabScreen({ navigation, route }) {
    const activeTabName = route.params?.tabName ?? firstTabName;
    const [visitedTabNames, setVisitedTabNames] = useState([activeTabName]);
    if (!visitedTabNames.includes(activeTabName)) {
      setVisitedTabNames([...visitedTabNames, activeTabName]);
    }

    function selectTab(tabName) {
      navigation.setParams({ tabName });
    }

    useNotificationTap((caseId) => navigation.push("CaseDetail", { caseId }));

    return (
      <Screen>
        {activeTabName !== firstTabName && (
          <BackButtonHandler onBack={() => selectTab(firstTabName)} />
        )}
        {visitedTabNames.map((tabName) => {
          const { Scene } = TABS[tabName];
          return (
            <Activity
              key={tabName}
              mode={tabName === activeTabName ? "visible" : "hidden"}
            >
              <Scene navigation={navigation} />
            </Activity>
          );
        })}
        <TabBar
          tabNames={tabNames}
          activeTabName={activeTabName}
          onSelect={selectTab}
        />
      </Screen>
    );
  };
}
