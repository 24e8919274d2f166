import { StyleSheet } from 'react-native';
import { DARK_THEME, MIN_TARGET_SIZE, RADIUS, SPACING } from '../../../ui/theme';

// At 85% opacity, text keeps WCAG AA contrast over a white picture.
const SCRIM_COLOR = `${DARK_THEME.colors.background}D9`;

/** The styles of content that is drawn over the camera's picture. */
export const overlayStyles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, padding: SPACING.md, gap: SPACING.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: SPACING.sm },
  circle: { borderRadius: RADIUS.full, backgroundColor: SCRIM_COLOR },
  chip: {
    minHeight: MIN_TARGET_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.md,
    backgroundColor: SCRIM_COLOR,
  },
  chipText: { flexShrink: 1, fontWeight: '600', fontVariant: ['tabular-nums'] },
  panel: { padding: SPACING.lg, gap: SPACING.sm, borderRadius: RADIUS.md, backgroundColor: SCRIM_COLOR },
});
