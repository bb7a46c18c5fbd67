import { Text, View } from "react-native";
import { colors, layout, type } from "../theme";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

/** A switch whose whole row is its target. */
export function Toggle({ label, hint, isOn, onChange }) {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={layout.row}
    >
      <View style={layout.fill}>
        <Text style={type.row}>{label}</Text>
        <Text style={type.small}>{hint}</Text>
      </View>
      <Icon
        name={isOn ? "toggle-on" : "toggle-off"}
        size={48}
        color={isOn ? colors.primary : colors.border}
      />
    </Touchable>
  );
}
