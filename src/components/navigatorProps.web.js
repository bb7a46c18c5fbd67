// In a browser, the stack collapses the screens that it covers, so their lists lose their place,
// and tabs leave theirs within the keyboard's reach. Here both keep their layout and are hidden.
import { useIsFocused } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { layout } from "../theme";

function HiddenWhenCovered({ children }) {
  return <View style={[layout.fill, !useIsFocused() && styles.hidden]}>{children}</View>;
}

const screenLayout = ({ children }) => <HiddenWhenCovered>{children}</HiddenWhenCovered>;

export const STACK_PROPS = {
  screenLayout,
  screenOptions: { headerShown: false, presentation: "transparentModal" },
};

export const TAB_PROPS = { screenLayout };

const styles = StyleSheet.create({ hidden: { contentVisibility: "hidden" } });
