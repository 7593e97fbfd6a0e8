import { useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, type SharedValue } from "react-native-reanimated";
import { IconTap } from "@/components/Tap";
import { moveStop, removeStop } from "@/state/draft";
import { usePalette } from "@/theme/palette";
import type { Place } from "@/types/trip";
import { PlaceRow } from "./PlaceRow";
import { useSwipeGuard } from "./useSwipeGuard";

type Drag = { from: number; to: number; offset: number; height: number };

/** The index whose row's middle is nearest to the dragged row's. Long names make rows differ in height. */
function landingIndex(heights: number[], from: number, offset: number): number {
  const middles = heights.map((height, i) => heights.slice(0, i).reduce((sum, each) => sum + each, height / 2));
  const gaps = middles.map((middle) => Math.abs(middle - middles[from] - offset));
  return gaps.indexOf(Math.min(...gaps));
}

export function StopList({ stops, onPick }: { stops: Place[]; onPick: (index: number) => void }): ReactElement {
  const drag = useSharedValue<Drag | null>(null);
  const heights = useRef<number[]>([]);

  function follow(from: number, offset: number): void {
    const all = heights.current.slice(0, stops.length);
    drag.set({ from, offset, to: landingIndex(all, from, offset), height: all[from] });
  }

  function drop(from: number, offset: number | null): void {
    drag.set(null);
    if (offset !== null) moveStop(from, landingIndex(heights.current.slice(0, stops.length), from, offset));
  }

  return (
    <>
      {stops.map((place, index) => (
        <StopRow
          key={index}
          {...{ place, index, drag }}
          movable={stops.length > 1}
          onPick={() => onPick(index)}
          onHeight={(height) => (heights.current[index] = height)}
          onDrag={(offset) => follow(index, offset)}
          onDrop={(offset) => drop(index, offset)}
        />
      ))}
    </>
  );
}

type RowProps = {
  place: Place;
  index: number;
  movable: boolean;
  drag: SharedValue<Drag | null>;
  onPick: () => void;
  onHeight: (height: number) => void;
  onDrag: (offset: number) => void;
  /** `null` when the drag was cancelled. */
  onDrop: (offset: number | null) => void;
};

function StopRow({ place, index, movable, drag, onPick, onHeight, onDrag, onDrop }: RowProps): ReactElement {
  const { t } = useTranslation();
  const { faintInk } = usePalette();
  const number = index + 1;
  const { noteSwipe, pressProps } = useSwipeGuard(() => moveStop(index, index === 0 ? 1 : index - 1));

  const pan = Gesture.Pan()
    .withTestId(`drag-stop-${number}`)
    .runOnJS(true)
    .activeOffsetY([-6, 6])
    .onStart(noteSwipe)
    .onUpdate(({ translationY }) => onDrag(translationY))
    .onEnd(({ translationY }, finished) => onDrop(finished ? translationY : null));

  const shift = useAnimatedStyle(() => {
    const now = drag.get();
    let translateY = 0;
    if (now?.from === index) translateY = now.offset;
    else if (now && index > now.from && index <= now.to) translateY = -now.height;
    else if (now && index < now.from && index >= now.to) translateY = now.height;
    return { transform: [{ translateY }], zIndex: now?.from === index ? 1 : 0 };
  });

  return (
    <Animated.View
      testID={`stop-${number}`}
      style={shift}
      onLayout={({ nativeEvent }) => onHeight(nativeEvent.layout.height)}
    >
      <PlaceRow icon="stop" label={t("home.stop", { number })} place={place} onPress={onPick}>
        {movable && (
          <GestureDetector gesture={pan}>
            <View collapsable={false}>
              <IconTap
                icon="grip"
                color={faintInk}
                label={t(index === 0 ? "home.moveStopDown" : "home.moveStopUp", { number })}
                {...pressProps}
              />
            </View>
          </GestureDetector>
        )}
        <IconTap
          icon="close"
          color={faintInk}
          label={t("home.removeStop", { number })}
          onPress={() => removeStop(index)}
        />
      </PlaceRow>
    </Animated.View>
  );
}
