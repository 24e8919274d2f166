import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pin from 'lucide-react-native/icons/pin';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../app/services-context';
import { AppText } from '../../ui/AppText';
import { formatCount } from '../../ui/format-count';
import { IconCaption } from '../../ui/IconCaption';
import { SwipeToDelete } from '../../ui/SwipeToDelete';
import { ICON_SIZE, RADIUS, SPACING, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useScriptDueText } from '../auditions/deadlines/use-script-due-text';
import type { ScriptSummary } from './script-summary';

const DEMO_LABEL = 'Free demo scene';
const DELETE_ACTIONS = [{ name: 'delete', label: 'Delete' }];

interface ScriptCardProps {
  summary: ScriptSummary;
  onOpen: () => void;
  onDelete: () => void;
}

function describeCast({ characterCount, myCharacterNames }: ScriptSummary): string {
  const roleText = myCharacterNames.length > 0 ? `You play ${myCharacterNames.join(', ')}` : 'No role chosen';
  return `${formatCount(characterCount, 'character')} · ${roleText}`;
}

function describeLastRehearsal({ lastRehearsedAt }: ScriptSummary, locale: string): string {
  if (lastRehearsedAt === null) return 'Not rehearsed yet';
  return `Rehearsed ${new Date(lastRehearsedAt).toLocaleDateString(locale, { dateStyle: 'medium' })}`;
}

export function ScriptCard({ summary, onOpen, onDelete }: ScriptCardProps): ReactElement {
  const { colors } = useTheme();
  const { deviceLocale } = useServices();
  const dueText = useScriptDueText(summary.id);
  const details = [describeCast(summary), describeLastRehearsal(summary, deviceLocale)];

  const card = (
    <Touchable
      label={summary.title}
      accessibilityHint={[summary.isDemo && DEMO_LABEL, dueText, ...details].filter(Boolean).join('. ')}
      accessibilityActions={summary.isDemo ? [] : DELETE_ACTIONS}
      onAccessibilityAction={onDelete}
      onPress={onOpen}
      style={[styles.card, { backgroundColor: summary.isDemo ? colors.highlight : colors.surface }]}
    >
      <View style={styles.text}>
        {summary.isDemo && (
          <View style={styles.demoLabel}>
            <Pin size={14} color={colors.accentText} />
            <AppText variant="overline" color="accentText">
              {DEMO_LABEL}
            </AppText>
          </View>
        )}
        <AppText variant="dialogue" numberOfLines={2} style={styles.title}>
          {summary.title}
        </AppText>
        {details.map((detail) => (
          <AppText key={detail} variant="caption" color="mutedText" numberOfLines={2}>
            {detail}
          </AppText>
        ))}
        {dueText !== null && <IconCaption icon={AlarmClock} color="accentText" text={dueText} />}
      </View>
      <ChevronRight size={ICON_SIZE} color={colors.mutedText} />
    </Touchable>
  );

  if (summary.isDemo) return card;
  // The key stops FlashList from recycling an open swipe onto another script.
  return (
    <SwipeToDelete key={summary.id} onDelete={onDelete}>
      {card}
    </SwipeToDelete>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.lg, borderRadius: RADIUS.md },
  text: { flex: 1, gap: 2 },
  demoLabel: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  title: { fontWeight: '700' },
});
