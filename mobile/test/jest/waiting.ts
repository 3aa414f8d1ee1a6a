import { configure } from '@testing-library/react-native';

// A screen's code is loaded, and on a first run transformed, while the test is already waiting for it.
configure({ asyncUtilTimeout: 30_000 });

// The app runs on real timers, SQLite and sockets, so it redraws when they answer and not only inside act(). This is
// how React is told so. Testing Library still wraps its own renders and events in act().
beforeAll(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
