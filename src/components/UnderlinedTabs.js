import { useEffect, useRef } from "react";
import { ScrollView, StyleSheet, Text, useWindowDimensions, View } from "react-native";
import { colors, type } from "../theme";
import { Touchable } from "./Touchable";

const TAB_WIDTH = 88;

/** Top tabs that scroll sideways and keep the current one in view. `tabs` maps keys to labels. */
export function UnderlinedTabs({ tabs, current, onSelect }) {
  const strip = useRef(null);
  const { width, fontScale } = useWindowDimensions();
  const tabWidth = TAB_WIDTH * fontScale;
  const x = Math.max(0, (Object.keys(tabs).indexOf(current) + 0.5) * tabWidth - width / 2);
  const centre = (animated) => strip.current.scrollTo({ x, animated });
  useEffect(() => {
    strip.current.scrollTo({ x });
  }, [x]);

  return (
    <View role="tablist" style={styles.bar}>
      <ScrollView
        ref={strip}
        horizontal
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={() => centre(false)}
      >
        {Object.entries(tabs).map(([key, label]) => (
          <Touchable
            key={key}
            role="tab"
            aria-selected={key === current}
            onPress={() => onSelect(key)}
            style={[styles.tab, { width: tabWidth }, key === current && styles.underlined]}
          >
            <Text style={key === current ? [type.label, styles.current] : type.hint}>{label}</Text>
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.surface },
  tab: {
    minHeight: 48,
    alignItems: "center",
    borderBottomWidth: 3,
    borderBottomColor: "transparent",
  },
  underlined: { borderBottomColor: colors.primary },
  current: { color: colors.primary },
});
