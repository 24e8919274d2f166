import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Ellipse, G, Path, Rect } from 'react-native-svg';

/** Draws an actor, chest up, against a plain backdrop. */
export function FakeVideoFrame({ isLandscape }: { isLandscape: boolean }): ReactElement {
  const [width, height] = isLandscape ? [160, 90] : [50.625, 90];

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        <Rect width={width} height={height} fill="#4A6178" />
        <G transform={`translate(${width / 2} 0)`}>
          <Path d="M-16 32C-18 4 18 4 16 32L18 54H-18Z" fill="#2B1D17" />
          <Path d="M-5 42H5V62H-5Z" fill="#A9714F" />
          <Path d="M-25 90V70C-25 60-15 57-6 54C-4 62 4 62 6 54C15 57 25 60 25 70V90Z" fill="#7A3438" />
          <Ellipse cy={31} rx={11.5} ry={16} fill="#C08560" />
          <Path d="M-13 29C-12 10 12 10 13 29C9 25 5 22 3 18C0 23-7 25-13 29Z" fill="#2B1D17" />
          <Ellipse cx={-4.5} cy={30} rx={1.2} ry={1} fill="#2B1D17" />
          <Ellipse cx={4.5} cy={30} rx={1.2} ry={1} fill="#2B1D17" />
          <Path d="M-3.5 39Q0 42.5 3.5 39Z" fill="#7A3438" />
        </G>
      </Svg>
    </View>
  );
}
