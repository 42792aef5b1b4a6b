import type { Size } from '@penpal/contract';
import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** A view's size, null before its first layout, and the `onLayout` handler that measures it. */
export function useMeasuredSize() {
  const [size, setSize] = useState<Size | null>(null);
  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A browser reports 0 for a hidden screen. The last size is right when that screen returns.
    if (layout.height > 0) setSize({ width: layout.width, height: layout.height });
  }
  return [size, handleLayout] as const;
}
