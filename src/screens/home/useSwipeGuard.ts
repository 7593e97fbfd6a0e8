import { useRef } from "react";

type SwipeGuard = { noteSwipe: () => void; pressProps: { onPressIn: () => void; onPress: () => void } };

/** A swipe or a drag with a mouse ends in a click. This keeps that click from counting as a press. */
export function useSwipeGuard(onPress: () => void): SwipeGuard {
  const swiped = useRef(false);
  return {
    noteSwipe: () => void (swiped.current = true),
    pressProps: {
      onPressIn: () => void (swiped.current = false),
      onPress: () => {
        if (!swiped.current) onPress();
        swiped.current = false;
      },
    },
  };
}
