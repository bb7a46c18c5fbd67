import { useState } from "react";
import { StyleSheet, Text, View } from "react-native";
import { colors, gutter, layout, radius, tones, type } from "../theme";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

export function Collapsible({ title, startsOpen = false, children }) {
  const [isOpen, setOpen] = useState(startsOpen);
  return (
    <View style={styles.panel}>
      <Touchable aria-expanded={isOpen} onPress={() => setOpen(!isOpen)} style={layout.row}>
        <Icon name="lightbulb-outline" size={20} color={colors.primary} />
        <Text style={[type.label, layout.fill]}>{title}</Text>
        <Icon name={isOpen ? "expand-less" : "expand-more"} />
      </Touchable>
      {isOpen ? <View style={styles.content}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    paddingHorizontal: gutter.row,
    borderRadius: radius.input,
    backgroundColor: tones.info.fill,
  },
  content: { gap: 8, paddingBottom: gutter.row },
});
