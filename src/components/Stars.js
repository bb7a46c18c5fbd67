import { StyleSheet, Text, View } from "react-native";
import { colors, type } from "../theme";
import { counted } from "../utils/numbers";
import { FieldFrame } from "./Fields";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

const STARS = [1, 2, 3, 4, 5];

export function SmallStars({ count }) {
  return (
    <Text role="img" aria-label={counted(count, "star")} style={[type.small, styles.small]}>
      {"★".repeat(count)}
    </Text>
  );
}

export function StarField({ label, value, onChange, error }) {
  return (
    <FieldFrame label={label} error={error}>
      <View role="radiogroup" aria-label={label} style={styles.row}>
        {STARS.map((count) => (
          <Touchable
            key={count}
            role="radio"
            aria-label={`${label}, ${counted(count, "star")}`}
            aria-checked={count === value}
            onPress={() => onChange(count)}
          >
            <Icon name={count <= value ? "star" : "star-border"} size={36} color={colors.primary} />
          </Touchable>
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  small: { color: colors.primary },
  row: { flexDirection: "row", gap: 4 },
});
