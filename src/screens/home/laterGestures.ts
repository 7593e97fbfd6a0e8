import { fetchedLater } from "@/components/fetchedLater";

/** Until they are here, the rows' buttons do the same work. */
export const gestures = fetchedLater(() => import("./gestures"));
