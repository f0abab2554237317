import {useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';

/** The size of the view that is given `onLayout`; 0 by 0 until it has been measured. */
export function useContainerSize() {
  const [{width, height}, setSize] = useState({width: 0, height: 0});

  function onLayout({nativeEvent: {layout}}: LayoutChangeEvent) {
    // A covered screen can be measured as empty.
    if (layout.width > 0) {
      setSize(layout);
    }
  }

  return {width, height, isLandscape: width > height, onLayout};
}
