/** Has the browser ask before the page is reloaded or closed, until the result is called. */
export const askBeforeExit = (): (() => void) => {
  const ask = (event: BeforeUnloadEvent) => event.preventDefault();
  window.addEventListener('beforeunload', ask);
  return () => window.removeEventListener('beforeunload', ask);
};
