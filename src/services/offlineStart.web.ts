/** Has the browser keep the app's files, and moves to a new release as soon as that loses no typing. */
export function keepForOfflineStart(): void {
  // Browsers offer this only on HTTPS and on this machine.
  const workers = navigator.serviceWorker as ServiceWorkerContainer | undefined;
  if (__DEV__ || !workers) return;

  let release = workers.controller;
  workers.addEventListener("controllerchange", () => {
    const reload = (): void => location.reload();
    // The first worker brings the release that is already running.
    if (release && document.activeElement instanceof HTMLInputElement)
      document.addEventListener("visibilitychange", reload);
    else if (release) reload();
    release = workers.controller;
  });

  // Both fail with no connection, and are tried again at the next visit.
  const ignore = (): void => undefined;
  workers.register("/worker.js").then((registration) => {
    // An installed app is resumed far more often than it is started.
    document.addEventListener("visibilitychange", () => document.hidden || registration?.update().catch(ignore));
  }, ignore);
}
