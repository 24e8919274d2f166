import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../ui/AppText';
import { formatCount } from '../../../ui/format-count';
import { IconButton } from '../../../ui/IconButton';
import { SPACING } from '../../../ui/theme';
import type { ScriptLine } from '../../scripts/script';
import { formatLineRange } from './line-range';
import { WHOLE_SCENE_PLAN, type PracticePlan } from './practice-plan';
import type { Practice } from './use-practice';

interface PracticeBarProps {
  sceneLines: readonly ScriptLine[];
  practice: Practice;
}

/** Returns an empty string for `WHOLE_SCENE_PLAN`. */
function describePlan(plan: PracticePlan, sceneLines: readonly ScriptLine[]): string {
  if (plan.drillLineIds) return `Drilling ${formatCount(plan.drillLineIds.length, 'line')}`;
  const rangeText = plan.lineRange && formatLineRange(plan.lineRange, sceneLines);
  return [plan.isLooping && 'Loop', rangeText, plan.isCuesOnly && 'Cues only'].filter(Boolean).join(' · ');
}

/** Names the active modes and turns them off. An ordinary run has no bar. */
export function PracticeBar({ sceneLines, practice: { plan, updatePlan } }: PracticeBarProps): ReactElement | null {
  const description = describePlan(plan, sceneLines);

  if (description === '') return null;
  return (
    <View style={styles.bar}>
      <AppText variant="caption" color="accentText" style={styles.description}>
        {description}
      </AppText>
      {plan.drillLineIds ? (
        <IconButton label="Stop drilling" icon={X} onPress={() => updatePlan({ drillLineIds: null })} />
      ) : (
        <IconButton label="Run the whole scene" icon={X} onPress={() => updatePlan(WHOLE_SCENE_PLAN)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The button's 44-point target already pads the bar, so the margin cancels the header's spacing.
  bar: { flexDirection: 'row', alignItems: 'center', marginVertical: -SPACING.sm, paddingLeft: SPACING.sm },
  description: { flex: 1, fontWeight: '600' },
});
