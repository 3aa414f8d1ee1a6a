// These two set up lazy imports. Without them the browser fails with "unknown module".
import 'expo';
import '@expo/metro-runtime';
import { Platform } from 'react-native';

// The browser's entry is lazy, because CanvasKit does not bundle for a phone. A phone must register its root at once.
if (Platform.OS === 'web') void import('./browser.ts');
else require('./phone.ts');
