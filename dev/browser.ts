import { setWasmUrl } from '@lottiefiles/dotlottie-react';
import lottieWasmUrl from '@lottiefiles/dotlottie-web/dist/dotlottie-player.wasm';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import skiaWasmUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { AccessibilityInfo } from 'react-native';

// react-native-web lacks the form with options.
AccessibilityInfo.announceForAccessibilityWithOptions = (text): void =>
  AccessibilityInfo.announceForAccessibility(text);

async function startPreview(): Promise<void> {
  setWasmUrl(lottieWasmUrl);
  await LoadSkiaWeb({ locateFile: () => skiaWasmUrl });

  // Skia looks for CanvasKit as it is imported, so the app is imported only now.
  const { startApp } = await import('../mobile/src/start-app.tsx');
  const { browserServices } = await import('./stand-ins/browser-services.ts');
  startApp(await browserServices());
}

void startPreview();
