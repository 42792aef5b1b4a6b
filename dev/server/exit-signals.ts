const shutdownTimeoutMs = 2000;

/** On Ctrl-C or a closed terminal, runs `stop` and exits. */
export function exitOnSignal(stop: () => Promise<unknown>): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => {
      // A browser may hold a connection open, and a developer should not wait for it.
      setTimeout(() => process.exit(), shutdownTimeoutMs);
      void stop().finally(() => process.exit());
    });
  }
}
