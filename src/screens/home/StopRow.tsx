import type { ReactElement } from "react";
import { IconTap } from "@/components/Tap";
import { useLanguage } from "@/i18n";
import { moveStop } from "@/state/draft";
import { usePalette } from "@/theme/palette";
import type { Place } from "@/types/trip";
import { PlaceRow } from "./PlaceRow";
import { useSwipeGuard } from "./useSwipeGuard";

export type StopProps = { place: Place; index: number; movable: boolean; onPick: () => void; onRemove: () => void };

type Props = StopProps & { wrapGrip?: (grip: ReactElement, onDragStart: () => void) => ReactElement };

export function StopRow({ place, index, movable, onPick, onRemove, wrapGrip = (grip) => grip }: Props): ReactElement {
  const { t } = useLanguage();
  const { faintInk } = usePalette();
  const number = index + 1;
  const { noteSwipe, pressProps } = useSwipeGuard(() => moveStop(index, index === 0 ? 1 : index - 1));
  const moveLabel = t(index === 0 ? "home.moveStopDown" : "home.moveStopUp", { number });
  return (
    <PlaceRow icon="stop" label={t("home.stop", { number })} place={place} onPress={onPick}>
      {movable && wrapGrip(<IconTap icon="grip" color={faintInk} label={moveLabel} {...pressProps} />, noteSwipe)}
      <IconTap icon="close" color={faintInk} label={t("home.removeStop", { number })} onPress={onRemove} />
    </PlaceRow>
  );
}
