export type Network = {
  fetch: (url: string, init: RequestInit) => Promise<Response>;
  /** A hint that the connection came or went. Returns the way to stop listening. */
  onChange: (listener: (isConnected: boolean) => void) => () => void;
};
