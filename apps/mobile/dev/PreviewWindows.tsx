import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Preview } from './createPreview';

/** Mounts one root per open window, side by side as in Split View. */
export function PreviewWindows({ WindowRoot, context: { windowManager } }: Preview): ReactElement {
  const [windowIds, setWindowIds] = useState(windowManager.listWindowIds);
  useEffect(
    () => windowManager.subscribe(() => setWindowIds(windowManager.listWindowIds())),
    [windowManager],
  );

  return (
    <View style={styles.splitView}>
      {windowIds.map((windowId) => (
        <WindowRoot key={windowId} windowId={windowId} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  splitView: { flex: 1, flexDirection: 'row', gap: 8, backgroundColor: 'black' },
});
