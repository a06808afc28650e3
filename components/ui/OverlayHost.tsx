import { PortalHost, PortalProvider } from '@gorhom/portal';
import { createContext, useState, type Dispatch, type ReactNode, type SetStateAction } from 'react';
import { StyleSheet, View } from 'react-native';

import { IsCoveredContext } from '@/hooks/useScreen';

export const OVERLAY_HOST_NAME = 'overlays';

export const SetOverlayIdsContext = createContext<Dispatch<SetStateAction<string[]>> | null>(null);

interface OverlayLayout {
  /** The open overlays, from the bottom to the top. */
  overlayIds: string[];
  /** Undefined until the host's first layout. */
  hostHeight?: number;
  toastHeight: number;
  setToastHeight?: (height: number) => void;
}

/** Lets overlays and toasts keep clear of each other. */
export const OverlayLayoutContext = createContext<OverlayLayout>({
  overlayIds: [],
  toastHeight: 0,
});

/** Fills its parent. While `isCovered`, neither screen readers nor Android's Back reach it. */
export function Layer({ isCovered, children }: { isCovered: boolean; children: ReactNode }) {
  // collapsable={false} keeps the native views in place when aria-hidden changes.
  return (
    <IsCoveredContext value={isCovered}>
      <View aria-hidden={isCovered} collapsable={false} style={styles.layer}>
        {children}
      </View>
    </IsCoveredContext>
  );
}

interface OverlayHostProps {
  children: ReactNode;
  /** Drawn above the overlays, and reachable by screen readers while one is open. */
  toast?: ReactNode;
}

/** Draws sheets and dialogs above `children`. Unlike a native modal, they unmount with the host. */
export function OverlayHost({ children, toast }: OverlayHostProps) {
  const [overlayIds, setOverlayIds] = useState<string[]>([]);
  const [hostHeight, setHostHeight] = useState<number>();
  const [toastHeight, setToastHeight] = useState(0);

  return (
    <PortalProvider shouldAddRootHost={false}>
      <SetOverlayIdsContext value={setOverlayIds}>
        <View
          onLayout={({ nativeEvent }) => setHostHeight(nativeEvent.layout.height)}
          style={styles.host}
        >
          <Layer isCovered={overlayIds.length > 0}>{children}</Layer>
          <OverlayLayoutContext value={{ overlayIds, hostHeight, toastHeight, setToastHeight }}>
            <PortalHost name={OVERLAY_HOST_NAME} />
            {toast}
          </OverlayLayoutContext>
        </View>
      </SetOverlayIdsContext>
    </PortalProvider>
  );
}

const styles = StyleSheet.create({
  host: { flex: 1 },
  layer: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'box-none' },
});
