import { ScrollView, StyleSheet, Text, View } from "react-native";
import { Modal, Portal } from "react-native-paper";
import { colors, gutter, radius, type } from "../theme";

/** A dialog: a title, content that scrolls, and a row of buttons. Mount it to show it. */
export function Sheet({ title, onDismiss, buttons, children }) {
  return (
    <Portal>
      <Modal visible onDismiss={onDismiss} contentContainerStyle={styles.sheet}>
        <View role="dialog" aria-modal aria-label={title} style={styles.content}>
          <Text role="heading" numberOfLines={3} style={type.heading}>
            {title}
          </Text>
          <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
          <View style={styles.buttons}>{buttons}</View>
        </View>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  sheet: {
    maxHeight: "90%",
    marginHorizontal: gutter.header,
    padding: gutter.header,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  content: { flexShrink: 1, gap: 8 },
  buttons: { flexDirection: "row", flexWrap: "wrap", justifyContent: "flex-end", gap: 8 },
});
