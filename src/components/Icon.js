import MaterialIcons from "@expo/vector-icons/MaterialIcons";
import { memo } from "react";
import { colors } from "../theme";

/** Always decoration: the control around it carries the name. */
export const Icon = memo(function Icon({ name, size = 24, color = colors.text }) {
  return <MaterialIcons name={name} size={size} color={color} aria-hidden />;
});
