import { noop } from 'es-toolkit/function';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

type ForSheet = { toast: ReactNode; setIsSheetOpen: (isOpen: boolean) => void };

const ForSheetContext = createContext<ForSheet>({ toast: null, setIsSheetOpen: noop });

/** Lays the toast over the app, or hands it to the sheet that is open. */
export function AppToastLayer({ toast, children }: { toast: ReactNode; children: ReactNode }): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <ForSheetContext value={{ toast: isSheetOpen && toast, setIsSheetOpen }}>
      {children}
      {toast && !isSheetOpen && <OverModalScreens>{toast}</OverModalScreens>}
    </ForSheetContext>
  );
}

/** On Android a sheet is a window of its own, which nothing in the app's window can cover. */
export function SheetToastLayer(): ReactNode {
  const { toast, setIsSheetOpen } = use(ForSheetContext);

  useEffect(() => {
    setIsSheetOpen(true);
    return () => setIsSheetOpen(false);
  }, [setIsSheetOpen]);

  return toast;
}

/** On iOS a modal screen covers the root view, and would cover the toast with it. */
function OverModalScreens({ children }: { children: ReactNode }): ReactNode {
  if (Platform.OS !== 'ios') return children;
  return <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>{children}</FullWindowOverlay>;
}
