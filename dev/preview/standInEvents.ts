/** Dispatch `new CustomEvent('stand-in:network', { detail: false })` on `window` to go offline. */
export function subscribeToStandInEvent<Detail>(name: string, listener: (detail: Detail) => void) {
  const handleEvent = (event: Event) => listener((event as CustomEvent<Detail>).detail);
  window.addEventListener(`stand-in:${name}`, handleEvent);
  return () => window.removeEventListener(`stand-in:${name}`, handleEvent);
}

export function dispatchStandInEvent(name: string, detail: unknown): void {
  window.dispatchEvent(new CustomEvent(`stand-in:${name}`, { detail }));
}
