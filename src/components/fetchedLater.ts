import { useEffect } from "react";
import { create } from "zustand";

export type Later<Module> = {
  fetch(): void;
  /** Starts the fetch if it is wanted, and renders again when that ends. */
  useModule(isWanted?: boolean): { module?: Module; failed: boolean };
};

/**
 * Code that the web app leaves out of its first load. `React.lazy` would hold back even a module that is already
 * here, and could never try a failed one again.
 */
export function fetchedLater<Module>(load: () => Promise<Module>): Later<Module> {
  const useState = create<{ module?: Module; failed: boolean }>(() => ({ failed: false }));
  function fetch(): void {
    if (useState.getState().module) return;
    useState.setState({ failed: false });
    load().then(
      (module) => useState.setState({ module }),
      () => useState.setState({ failed: true }),
    );
  }
  return {
    fetch,
    useModule(isWanted = true) {
      useEffect(() => (isWanted ? fetch() : undefined), [isWanted]);
      return useState();
    },
  };
}
