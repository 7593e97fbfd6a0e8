// Pieces of SVG paths. Shapes of one look share a path, as each element costs far more than its outline does.
import { PLAN_WIDTH } from "./layouts";

export function roundedBox(x: number, y: number, width: number, height: number, radius: number): string {
  const [across, down] = [width - 2 * radius, height - 2 * radius];
  const corner = (dx: number, dy: number): string => `a${radius} ${radius} 0 0 1 ${dx * radius} ${dy * radius}`;
  return `M${x + radius} ${y}h${across}${corner(1, 1)}v${down}${corner(-1, 1)}h${-across}${corner(-1, -1)}v${-down}${corner(1, -1)}z`;
}

/** A box on the left, and its mirror image. */
export function boxPair(x: number, y: number, width: number, height: number, radius = 2): string {
  return roundedBox(x, y, width, height, radius) + roundedBox(PLAN_WIDTH - x - width, y, width, height, radius);
}
