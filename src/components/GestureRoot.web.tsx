// A browser needs no root for gestures, and importing one would put them into the first load.
export { View as GestureRoot } from "react-native";
