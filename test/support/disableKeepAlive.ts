/**
 * Rendering can block the event loop beyond the emulators' keep-alive timeout of 5 s. The next request would then
 * be written to a socket that the server has closed.
 */
export function disableKeepAlive(): void {
  const sendRequest = globalThis.fetch;
  globalThis.fetch = (input, init) => {
    const headers = new Headers(init?.headers);
    headers.set('Connection', 'close');
    return sendRequest(input, { ...init, headers });
  };
}
