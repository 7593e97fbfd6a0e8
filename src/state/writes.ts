import { i18n } from "@/i18n";
import { notify } from "./notify";

let pending: Promise<unknown> = Promise.resolve();

/**
 * Runs storage work in the order in which it was asked for, so that a slow save cannot undo a later clear.
 * A failure is shown to the rider and resolves to `false`; what is on screen stays.
 */
export function persist(work: () => Promise<void>): Promise<boolean> {
  const done = pending.then(work).then(
    () => true,
    () => {
      notify(i18n.t("app.saveFailed"));
      return false;
    },
  );
  pending = done;
  return done;
}

export function writesSettled(): Promise<unknown> {
  return pending;
}
