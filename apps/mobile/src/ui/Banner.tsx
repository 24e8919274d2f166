import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AlertText } from './AlertText';
import { AppText } from './AppText';
import { ICON_SIZE, RADIUS, SPACING, useTheme } from './theme';
import { Touchable } from './Touchable';

interface BannerProps {
  message: string;
  tone?: 'info' | 'error';
  /** The next step. */
  action?: { label: string; onPress: () => void };
}

export function Banner({ message, tone = 'info', action }: BannerProps): ReactElement {
  const { colors } = useTheme();
  const Icon = tone === 'error' ? CircleAlert : Info;

  return (
    <View style={[styles.banner, { backgroundColor: colors.control }]}>
      <Icon size={ICON_SIZE} color={tone === 'error' ? colors.danger : colors.mutedText} />
      <View style={styles.body}>
        <AlertText message={message} />
        {action && (
          <Touchable label={action.label} onPress={() => action.onPress()} style={styles.action}>
            <AppText variant="caption" color="accentText" style={styles.actionLabel}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: SPACING.md, padding: SPACING.md, borderRadius: RADIUS.md },
  body: { flex: 1 },
  action: { justifyContent: 'center', marginBottom: -SPACING.md },
  actionLabel: { fontWeight: '700' },
});
