import {useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {playerColors} from '../../../../theme/player';

// The top one never fades, and may lie over the instructor's face.
const EDGE_OPACITIES = {top: 0.5, bottom: 0.85};

/** Darkens the picture towards `edge` for the white text and controls. */
export function Scrim({edge}: {edge: 'top' | 'bottom'}) {
  const id = useId();
  const edgeOpacity = EDGE_OPACITIES[edge];
  const edgeY = edge === 'top' ? 0 : 1;
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg
        viewBox="0 0 1 1"
        preserveAspectRatio="none"
        width="100%"
        height="100%">
        <Defs>
          <LinearGradient id={id} x1={0} x2={0} y1={edgeY} y2={1 - edgeY}>
            <Stop
              offset={0}
              stopColor={playerColors.letterbox}
              stopOpacity={edgeOpacity}
            />
            <Stop
              offset={0.6}
              stopColor={playerColors.letterbox}
              stopOpacity={edgeOpacity * 0.6}
            />
            <Stop
              offset={1}
              stopColor={playerColors.letterbox}
              stopOpacity={0}
            />
          </LinearGradient>
        </Defs>
        <Rect width={1} height={1} fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}
