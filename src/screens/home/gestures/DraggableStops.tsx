import { useRef, type ReactElement } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, type SharedValue } from "react-native-reanimated";
import { moveStop } from "@/state/draft";
import { StopRow, type StopProps } from "../StopRow";

type Drag = { from: number; to: number; offset: number; height: number };

/** The index whose row's middle is nearest to the dragged row's. Long names make rows differ in height. */
function landingIndex(heights: number[], from: number, offset: number): number {
  const middles = heights.map((height, i) => heights.slice(0, i).reduce((sum, each) => sum + each, height / 2));
  const gaps = middles.map((middle) => Math.abs(middle - middles[from] - offset));
  return gaps.indexOf(Math.min(...gaps));
}

export function DraggableStops({ rows }: { rows: StopProps[] }): ReactElement {
  const drag = useSharedValue<Drag | null>(null);
  const heights = useRef<number[]>([]);

  function follow(from: number, offset: number): void {
    const all = heights.current.slice(0, rows.length);
    drag.set({ from, offset, to: landingIndex(all, from, offset), height: all[from] });
  }

  function drop(from: number, offset: number | null): void {
    drag.set(null);
    if (offset !== null) moveStop(from, landingIndex(heights.current.slice(0, rows.length), from, offset));
  }

  return (
    <>
      {rows.map((row, index) => (
        <DraggableRow
          key={index}
          {...{ row, drag }}
          onHeight={(height) => (heights.current[index] = height)}
          onDrag={(offset) => follow(index, offset)}
          onDrop={(offset) => drop(index, offset)}
        />
      ))}
    </>
  );
}

type RowProps = {
  row: StopProps;
  drag: SharedValue<Drag | null>;
  onHeight: (height: number) => void;
  onDrag: (offset: number) => void;
  /** `null` when the drag was cancelled. */
  onDrop: (offset: number | null) => void;
};

function DraggableRow({ row, drag, onHeight, onDrag, onDrop }: RowProps): ReactElement {
  const { index } = row;

  function withPan(grip: ReactElement, onStart: () => void): ReactElement {
    const pan = Gesture.Pan()
      .withTestId(`drag-stop-${index + 1}`)
      .runOnJS(true)
      .activeOffsetY([-6, 6])
      .onStart(onStart)
      .onUpdate(({ translationY }) => onDrag(translationY))
      .onEnd(({ translationY }, finished) => onDrop(finished ? translationY : null));
    return (
      <GestureDetector gesture={pan}>
        <View collapsable={false}>{grip}</View>
      </GestureDetector>
    );
  }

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
      testID={`stop-${index + 1}`}
      style={shift}
      onLayout={({ nativeEvent }) => onHeight(nativeEvent.layout.height)}
    >
      <StopRow {...row} wrapGrip={withPan} />
    </Animated.View>
  );
}
