import { StyleSheet, View } from "react-native";
import { layout, tones } from "../theme";
import { ActionButton } from "./Buttons";
import { Icon } from "./Icon";
import { EmptyState } from "./Notices";

export function Recovery({ title, text, onRetry }) {
  return (
    <View style={[layout.page, styles.centre]}>
      <EmptyState
        picture={<Icon name="error-outline" size={48} color={tones.error.text} />}
        title={title}
        text={text}
      >
        <ActionButton label="Try again" onPress={onRetry} />
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create({ centre: { justifyContent: "center" } });
