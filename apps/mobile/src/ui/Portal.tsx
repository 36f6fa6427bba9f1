import {
  createContext,
  use,
  useCallback,
  useId,
  useLayoutEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';

type SetLayer = (layerId: string, content: ReactElement | null) => void;

const SetLayerContext = createContext<SetLayer | null>(null);

/**
 * Draws the content of each `Portal` over `children`, the latest on top, and hides all that is
 * beneath the top layer from screen readers. A native modal would escape this window's app lock.
 */
export function PortalHost({ children }: { children: ReactNode }): ReactElement {
  const [layers, setLayers] = useState<ReadonlyMap<string, ReactElement>>(new Map());
  const setLayer = useCallback<SetLayer>((layerId, content) => {
    setLayers((previousLayers) => {
      const nextLayers = new Map(previousLayers);
      if (content) {
        nextLayers.set(layerId, content);
      } else {
        nextLayers.delete(layerId);
      }
      return nextLayers;
    });
  }, []);

  return (
    <SetLayerContext value={setLayer}>
      <View style={styles.fill}>
        {/* If this view were flattened, changing `aria-hidden` would reparent every native screen. */}
        <View collapsable={false} aria-hidden={layers.size > 0} style={styles.fill}>
          {children}
        </View>
        {Array.from(layers, ([layerId, content], index) => (
          <View
            key={layerId}
            collapsable={false}
            aria-hidden={index < layers.size - 1}
            style={StyleSheet.absoluteFill}
          >
            {content}
          </View>
        ))}
      </View>
    </SetLayerContext>
  );
}

/** `children` see the React contexts of the `PortalHost`, not those of the calling screen. */
export function Portal({ children }: { children: ReactElement }): null {
  const setLayer = use(SetLayerContext);
  if (!setLayer) {
    throw new Error('Portal requires a PortalHost ancestor');
  }
  const layerId = useId();
  useLayoutEffect(() => {
    setLayer(layerId, children);
  }, [setLayer, layerId, children]);
  useLayoutEffect(
    () => () => {
      setLayer(layerId, null);
    },
    [setLayer, layerId],
  );
  return null;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
