import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { SPACING, useTheme, type ColorName } from './theme';

export interface IconCaptionProps {
  icon: LucideIcon;
  text: string;
  color: ColorName;
}

export function IconCaption({ icon: Icon, text, color }: IconCaptionProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View style={styles.row}>
      <Icon size={14} color={colors[color]} />
      <AppText variant="caption" color={color} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  text: { flex: 1, fontWeight: '600' },
});
