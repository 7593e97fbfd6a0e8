import { registerRootComponent } from "expo";
import { keepForOfflineStart } from "@/services/offlineStart";
import App from "./App";

registerRootComponent(App);
keepForOfflineStart();
