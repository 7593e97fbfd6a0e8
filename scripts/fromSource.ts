// The sun-shade command as a checkout runs it: what it serves is first brought up to date with its sources.
import { buildTowns } from "./buildTowns";

void buildTowns().then(() => import("../relay/cli"));
