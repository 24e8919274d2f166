import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Ellipse, G, Line, Path, Text } from 'react-native-svg';
import { useTheme } from '../../../ui/theme';
import { useIsLandscape } from '../../../ui/use-is-landscape';

const FRAME_HEIGHT = 90;
const ASPECT_RATIO = 16 / 9;
// Casting's standard frame is chest up, with the eyes on the upper third.
const EYE_LINE_Y = FRAME_HEIGHT / 3;

/** Its view box has the video's aspect ratio, so it scales to the same rectangle as the camera's frame. */
export function FramingGuide(): ReactElement {
  const { colors } = useTheme();
  const isLandscape = useIsLandscape();
  const frameWidth = isLandscape ? FRAME_HEIGHT * ASPECT_RATIO : FRAME_HEIGHT / ASPECT_RATIO;
  const unitSize = isLandscape ? 1 : 1 / ASPECT_RATIO;

  return (
    <View accessible role="img" aria-label="Framing guide: chest up, eyes on the line" style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${frameWidth} ${FRAME_HEIGHT}`}>
        <G stroke={colors.text} strokeWidth={0.4 * unitSize} strokeOpacity={0.75} fill="none">
          <Line x2={frameWidth} y1={EYE_LINE_Y} y2={EYE_LINE_Y} strokeDasharray={[2 * unitSize]} />
          <G transform={`translate(${frameWidth / 2} 0)`}>
            <Ellipse cy={EYE_LINE_Y} rx={15} ry={20} />
            <Path d="M-30 90V74C-30 61-18 58-8 53M30 90V74C30 61 18 58 8 53" />
          </G>
        </G>
        <Text
          transform={`translate(3 ${EYE_LINE_Y - 1.5 * unitSize})`}
          fontSize={3.2 * unitSize}
          fontFamily="sans-serif"
          fill={colors.text}
        >
          Eye line
        </Text>
      </Svg>
    </View>
  );
}
