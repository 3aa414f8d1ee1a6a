type Connection = { type: string; isConnected: boolean | null };

/** netinfo also reports the state at the start, and each change in a Wi-Fi signal's strength. This passes on neither. */
export function onlyChanges(listener: (isConnected: boolean) => void): (connection: Connection) => void {
  let last: Connection | undefined;

  return (connection) => {
    const hasChanged = last && (last.type !== connection.type || last.isConnected !== connection.isConnected);
    last = connection;
    if (hasChanged) listener(connection.isConnected !== false);
  };
}
