async function installLatestRelease(): Promise<void> {
  try {
    const registration = await navigator.serviceWorker.getRegistration();
    await (registration?.update() ?? navigator.serviceWorker.register('/service-worker.js'));
  } catch {
    // The device is offline, or the browser allows no service worker. The app runs either way.
  }
}

window.addEventListener('load', () => void installLatestRelease());
document.addEventListener('visibilitychange', () => {
  if (!document.hidden) void installLatestRelease();
});
