import { Pressable, StyleSheet } from "react-native";
import { TOUCH_TARGET } from "../theme";

/** A target big enough for a thumb, which dims while pressed. */
export function Touchable({ style, role = "button", ...props }) {
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: "center" },
  pressed: { opacity: 0.6 },
});
