// Reanimated and the gesture handler are a third of the web app, so all that needs them is one file, fetched later.
export { DraggableStops } from "./DraggableStops";
export { SwipeToDelete } from "./SwipeToDelete";
