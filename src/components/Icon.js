import MaterialIcons from "@expo/vector-icons/MaterialIcons";
import { useFonts } from "expo-font";
import { memo } from "react";
import { colors } from "../theme";

/** Starts loading the font. Icons drawn before it arrives are blank, and have to be drawn again. */
export const useIconFont = () => useFonts(MaterialIcons.font);

/** Always decoration: the control around it carries the name. */
export const Icon = memo(function Icon({ name, size = 24, color = colors.text }) {
  return <MaterialIcons name={name} size={size} color={color} aria-hidden />;
});
