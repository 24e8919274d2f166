import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Screen } from '../../ui/Screen';
import { SPACING } from '../../ui/theme';
import { useIsLandscape } from '../../ui/use-is-landscape';

interface PlaybackLayoutProps {
  video: ReactNode;
  children: ReactNode;
  footer?: ReactNode;
}

/** A screen with `children` below `video`, or beside it in landscape. A rotation does not remount the player. */
export function PlaybackLayout({ video, children, footer }: PlaybackLayoutProps): ReactElement {
  const isLandscape = useIsLandscape();

  return (
    <Screen isScrollable={false} footer={footer}>
      <View style={[styles.container, isLandscape && styles.landscapeContainer]}>
        <ScrollView bounces={false} style={styles.video} contentContainerStyle={styles.videoContent}>
          {video}
        </ScrollView>
        <ScrollView
          style={isLandscape ? styles.sidePanel : styles.bottomPanel}
          contentContainerStyle={styles.panelContent}
        >
          {children}
        </ScrollView>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  landscapeContainer: { flexDirection: 'row' },
  video: { flex: 1 },
  videoContent: { flexGrow: 1 },
  bottomPanel: { flexGrow: 0, maxHeight: '62%' },
  sidePanel: { flexGrow: 0, width: 300 },
  panelContent: { flexGrow: 1, justifyContent: 'flex-end', gap: SPACING.sm },
});
