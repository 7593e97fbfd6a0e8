import { getCalendars } from "expo-localization";
import { create } from "zustand";
import { i18n, speak } from "@/i18n";
import { loadChoices, saveChoices } from "@/storage/choices";
import type { Settings } from "@/types/trip";
import { notify } from "./notify";
import { persist } from "./writes";

const useChoices = create<Partial<Settings>>(() => ({}));

const DEFAULTS: Settings = {
  language: "device",
  trafficSide: "auto",
  timeFormat: getCalendars()[0]?.uses24hourClock === false ? "h12" : "h24",
};

export function usePreference<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useChoices((choices) => choices[name] ?? DEFAULTS[name]);
}

/** Only the web app can fail here, as it fetches each language when it is first needed. */
function trySpeaking(language: string): Promise<boolean> {
  return speak(language).then(
    () => true,
    () => {
      notify(i18n.t("settings.languageFailed"));
      return false;
    },
  );
}

export async function restorePreferences(): Promise<void> {
  const choices = await loadChoices();
  useChoices.setState(choices, true);
  await trySpeaking(choices.language ?? DEFAULTS.language);
}

export async function choose(change: Partial<Settings>): Promise<void> {
  const { language } = useChoices.getState();
  useChoices.setState(change);
  if (change.language && !(await trySpeaking(change.language))) useChoices.setState({ language });
  else await persist(() => saveChoices(change));
}
