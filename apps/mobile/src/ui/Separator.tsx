import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING, useTheme } from './theme';

export function Separator(): ReactElement {
  const { colors } = useTheme();

  return <View style={[styles.separator, { backgroundColor: colors.separator }]} />;
}

const styles = StyleSheet.create({
  separator: { height: StyleSheet.hairlineWidth, marginLeft: SPACING.lg },
});
