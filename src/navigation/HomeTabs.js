import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { StyleSheet, Text, View } from "react-native";
import { Icon } from "../components/Icon";
import { TAB_PROPS } from "../components/navigatorProps";
import { Touchable } from "../components/Touchable";
import { RecipesScreen } from "../screens/Recipes/RecipesScreen";
import { colors, type } from "../theme";
import { RunningTimers } from "./RunningTimers";

const Tabs = createBottomTabNavigator();

export const TABS = {
  Recipes: { icon: "sports-bar", load: () => RecipesScreen },
  Kit: { icon: "inventory-2", load: () => RecipesScreen },
  Archive: {
    icon: "table-rows",
    load: () => require("../screens/Archive/ArchiveScreen").ArchiveScreen,
  },
  Tools: { icon: "calculate", load: () => require("../screens/Tools/ToolsScreen").ToolsScreen },
  Settings: {
    icon: "settings",
    load: () => require("../screens/Settings/SettingsScreen").SettingsScreen,
  },
};

const renderTabBar = ({ state, navigation, insets }) => (
  <View>
    <RunningTimers />
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routeNames.map((name, index) => {
        const isCurrent = index === state.index;
        const color = isCurrent ? colors.primary : colors.muted;
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isCurrent}
            onPress={() => navigation.navigate(name)}
            style={[styles.tab, isCurrent && styles.current]}
          >
            <Icon name={TABS[name].icon} color={color} />
            <Text numberOfLines={1} adjustsFontSizeToFit style={[type.small, { color }]}>
              {name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  </View>
);

export function HomeTabs() {
  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }} {...TAB_PROPS}>
      {Object.entries(TABS).map(([name, { load }]) => (
        <Tabs.Screen key={name} name={name} getComponent={load} />
      ))}
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", backgroundColor: colors.surface },
  tab: {
    flex: 1,
    alignItems: "center",
    gap: 2,
    paddingVertical: 6,
    borderTopWidth: 3,
    borderTopColor: "transparent",
  },
  current: { borderTopColor: colors.primary },
});
