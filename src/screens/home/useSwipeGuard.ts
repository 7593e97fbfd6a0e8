import { useRef } from "react";
import { Platform } from "react-native";

type SwipeGuard = { noteSwipe: () => void; pressProps: { onPointerDown: () => void; onPress: () => void } };

/** A swipe or a drag with a mouse ends in a click, which must not count as a press. A phone sees to that itself. */
export function useSwipeGuard(onPress: () => void): SwipeGuard {
  const swiped = useRef(false);
  return {
    noteSwipe: () => void (swiped.current = Platform.OS === "web"),
    pressProps: {
      onPointerDown: () => void (swiped.current = false),
      onPress: () => {
        if (!swiped.current) onPress();
        swiped.current = false;
      },
    },
  };
}
