import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

interface LayoutSize {
  width: number;
  height: number;
}

/** Returns a view's measured size, zero until its first layout, and its `onLayout` handler. */
export function useLayoutSize(): [LayoutSize, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<LayoutSize>({ width: 0, height: 0 });
  return [
    size,
    ({ nativeEvent: { layout } }) => setSize({ width: layout.width, height: layout.height }),
  ];
}
