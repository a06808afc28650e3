import { createContext, useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Adds or replaces the overlay with `id`. Null `content` removes it. */
type SetOverlay = (id: string, content: ReactNode) => void;

export const OverlayContext = createContext<SetOverlay | null>(null);

interface OverlayLayout {
  hasOverlay: boolean;
  /** Undefined until the host's first layout. */
  hostHeight?: number;
  toastHeight: number;
  setToastHeight?: (height: number) => void;
}

/** Lets sheets and toasts keep clear of each other. */
export const OverlayLayoutContext = createContext<OverlayLayout>({
  hasOverlay: false,
  toastHeight: 0,
});

interface OverlayHostProps {
  children: ReactNode;
  /** Drawn above the overlays, and reachable by screen readers while one is open. */
  toast?: ReactNode;
}

/**
 * Draws sheets and dialogs above `children` and hides what they cover from screen readers. Unlike a
 * native modal, an overlay is removed together with its host.
 */
export function OverlayHost({ children, toast }: OverlayHostProps) {
  const [overlaysById, setOverlaysById] = useState<ReadonlyMap<string, ReactNode>>(new Map());

  const [hostHeight, setHostHeight] = useState<number>();
  const [toastHeight, setToastHeight] = useState(0);

  const setOverlay = useCallback<SetOverlay>((id, content) => {
    setOverlaysById((previous) => {
      const next = new Map(previous);
      if (content === null) {
        next.delete(id);
      } else {
        next.set(id, content);
      }
      return next;
    });
  }, []);

  // collapsable={false} keeps the native views in place when aria-hidden changes.
  return (
    <OverlayContext value={setOverlay}>
      <View aria-hidden={overlaysById.size > 0} collapsable={false} style={styles.content}>
        {children}
      </View>
      <OverlayLayoutContext
        value={{ hasOverlay: overlaysById.size > 0, hostHeight, toastHeight, setToastHeight }}
      >
        <View
          onLayout={({ nativeEvent }) => setHostHeight(nativeEvent.layout.height)}
          style={styles.layer}
        >
          {[...overlaysById].map(([id, content], index) => (
            <View
              key={id}
              aria-hidden={index < overlaysById.size - 1}
              collapsable={false}
              style={styles.layer}
            >
              {content}
            </View>
          ))}
          {toast}
        </View>
      </OverlayLayoutContext>
    </OverlayContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  layer: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'box-none' },
});
