import {useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';

/** The size of the view that is given `onLayout`; `initialSize` until it has been measured. */
export function useContainerSize(initialSize = {width: 0, height: 0}) {
  const [{width, height}, setSize] = useState(initialSize);

  function onLayout({nativeEvent: {layout}}: LayoutChangeEvent) {
    const hasChanged = layout.width !== width || layout.height !== height;
    // A covered screen can be measured as empty.
    if (hasChanged && layout.width > 0) {
      setSize(layout);
    }
  }

  return {width, height, isLandscape: width > height, onLayout};
}
