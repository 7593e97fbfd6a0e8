// A browser draws these itself, several times faster than through react-native-svg's components.
export const Svg = "svg";
export const G = "g";
export const Path = "path";
export const Rect = "rect";
export const Circle = "circle";
