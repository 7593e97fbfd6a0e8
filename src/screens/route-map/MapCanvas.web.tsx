export { LeafletRouteMap as MapCanvas } from "./LeafletRouteMap";
