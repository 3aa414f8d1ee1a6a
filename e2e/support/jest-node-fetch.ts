// Expo's fetch needs a phone. With Node's in its place, the helpers that call the server work in Jest too.
globalThis.fetch = globalThis.nodeFetch;
