// The gesture library's own swipeable row stays open and costs half as much again as the row in it.
// This one only asks, and springs back.
import { useState } from "react";
import { Animated, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { tones } from "../theme";
import { clamp } from "../utils/numbers";
import { Icon } from "./Icon";

const REACH = 88;
const SLOP = 12;

/**
 * Calls `onSwipe` when a drag to the left is let go past half way. `children(isMoved)` should ignore
 * presses while moved, since a drag with a mouse ends in one.
 */
export function SwipeToDelete({ onSwipe, children }) {
  const [offset] = useState(() => new Animated.Value(0));
  const [isMoved, setMoved] = useState(false);

  const drag = Gesture.Pan()
    .withTestId("swipe")
    .runOnJS(true)
    .activeOffsetX(-SLOP)
    .failOffsetY([-SLOP, SLOP])
    .onStart(() => setMoved(true))
    .onUpdate(({ translationX }) => offset.setValue(clamp(translationX, -REACH, 0)))
    .onEnd(({ translationX }, isLetGo) => {
      const springBack = { toValue: 0, overshootClamping: true, useNativeDriver: false };
      Animated.spring(offset, springBack).start(({ finished }) => finished && setMoved(false));
      if (isLetGo && translationX < -REACH / 2) onSwipe();
    });

  return (
    <GestureDetector gesture={drag} touchAction="pan-y">
      <Animated.View style={{ transform: [{ translateX: offset }] }}>
        {children(isMoved)}
        {isMoved ? (
          <View style={styles.bin}>
            <Icon name="delete" color={tones.error.text} />
          </View>
        ) : null}
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  bin: {
    position: "absolute",
    top: 0,
    bottom: 0,
    left: "100%",
    width: REACH,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: tones.error.fill,
  },
});
