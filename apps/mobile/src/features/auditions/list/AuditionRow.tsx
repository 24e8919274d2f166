import type { Audition } from '@rehearsal-reader/contracts';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useRootNavigation } from '../../../app/routes';
import { useServices } from '../../../app/services-context';
import { AppText } from '../../../ui/AppText';
import { Chip, type ChipTone } from '../../../ui/Chip';
import { IconCaption, type IconCaptionProps } from '../../../ui/IconCaption';
import { Separator } from '../../../ui/Separator';
import { RADIUS, SPACING, useTheme } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { STATUS_LABELS, TYPE_LABELS } from '../audition-labels';
import type { SyncStatus } from '../audition-record';
import { useAuditionStore } from '../audition-store';
import { formatCalendarDate } from '../calendar-date';
import { describeDueTime, isDue } from '../deadlines/due-auditions';

/** At the default text size. The status chip wraps to its own line when it would leave less. */
const MIN_TEXT_WIDTH = 130;

const TONE_BY_STATUS: Record<Audition['status'], ChipTone> = {
  submitted: 'neutral',
  callback: 'highlighted',
  pinned: 'highlighted',
  booked: 'success',
  passed: 'muted',
};

const CAPTION_BY_SYNC_STATUS: Record<SyncStatus, IconCaptionProps | null> = {
  synced: null,
  pending: { icon: CloudUpload, text: 'Not synced yet', color: 'mutedText' },
  invalid: { icon: CircleAlert, text: "Couldn't sync", color: 'danger' },
  over_limit: { icon: CircleAlert, text: 'Only on this phone', color: 'danger' },
};

function createDueCaption(audition: Audition, timeMs: number, locale: string): IconCaptionProps | null {
  if (!audition.dueAt || !isDue(audition, timeMs)) return null;
  return { icon: AlarmClock, text: describeDueTime(audition.dueAt, timeMs, locale), color: 'accentText' };
}

function AuditionLink({ audition, timeMs }: { audition: Audition; timeMs: number }): ReactElement {
  const { id, date, project, role, castingContact, type } = audition;
  const navigation = useRootNavigation();
  const { deviceLocale } = useServices();
  const { fontScale } = useWindowDimensions();
  const syncStatus = useAuditionStore((state) => state.getSyncStatus(id));

  const details = [
    [role, castingContact].filter(Boolean).join(' · '),
    `${formatCalendarDate(date, deviceLocale, { month: 'short', day: 'numeric' })} · ${TYPE_LABELS[type]}`,
  ].filter(Boolean);
  const captions = [createDueCaption(audition, timeMs, deviceLocale), CAPTION_BY_SYNC_STATUS[syncStatus]].filter(
    (caption) => caption !== null,
  );

  return (
    <Touchable
      label={project}
      accessibilityHint={[...details, ...captions.map(({ text }) => text)].join('. ')}
      onPress={() => navigation.navigate('AuditionEdit', { auditionId: id })}
      style={[styles.link, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}
    >
      <AppText variant="headline" numberOfLines={2}>
        {project}
      </AppText>
      {details.map((detail, detailIndex) => (
        <AppText key={detailIndex} variant="caption" color="mutedText" numberOfLines={2}>
          {detail}
        </AppText>
      ))}
      {captions.map((caption, captionIndex) => (
        <IconCaption key={captionIndex} {...caption} />
      ))}
    </Touchable>
  );
}

interface AuditionRowProps {
  audition: Audition;
  isFirstInGroup: boolean;
  isLastInGroup: boolean;
  timeMs: number;
  onStatusPress: () => void;
}

export function AuditionRow(props: AuditionRowProps): ReactElement {
  const { audition, isFirstInGroup, isLastInGroup, timeMs, onStatusPress } = props;
  const { colors } = useTheme();
  const statusLabel = STATUS_LABELS[audition.status];

  return (
    <View style={[{ backgroundColor: colors.surface }, isFirstInGroup && styles.first, isLastInGroup && styles.last]}>
      {!isFirstInGroup && <Separator />}
      <View style={styles.content}>
        <AuditionLink audition={audition} timeMs={timeMs} />
        <Chip
          label={`Status of ${audition.project}, ${statusLabel}`}
          text={statusLabel}
          tone={TONE_BY_STATUS[audition.status]}
          icon={ChevronDown}
          onPress={onStatusPress}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  first: { borderTopLeftRadius: RADIUS.md, borderTopRightRadius: RADIUS.md },
  last: { borderBottomLeftRadius: RADIUS.md, borderBottomRightRadius: RADIUS.md },
  content: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
  },
  link: { flexGrow: 1, flexShrink: 1, gap: 2, paddingVertical: SPACING.md },
});
