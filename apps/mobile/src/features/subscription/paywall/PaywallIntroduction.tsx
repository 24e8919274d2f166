import { FREE_IMPORT_LIMIT } from '@rehearsal-reader/contracts';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import FileText from 'lucide-react-native/icons/file-text';
import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PaywallPlacement } from '../../../app/routes';
import { AppText } from '../../../ui/AppText';
import { ICON_SIZE, SPACING, useTheme } from '../../../ui/theme';

const TEXT_BY_PLACEMENT: Record<PaywallPlacement, { title: string; reason: string }> = {
  import_limit: {
    title: 'Got more sides?',
    reason: `You've used your ${FREE_IMPORT_LIMIT} free imports. Subscribe to import more.`,
  },
  rehearse_locked: {
    title: 'Ready to run it?',
    reason: 'Subscribe to rehearse and self-tape your own scripts.',
  },
  settings: {
    title: 'A reader on call',
    reason: 'Subscribe to work on your own scripts. Your audition log stays free.',
  },
};

const BENEFITS = [
  { icon: AudioLines, text: 'Rehearse with a reader who waits for you and feeds you a line' },
  { icon: Video, text: 'Film a self-tape on your own' },
  { icon: FileText, text: 'Import unlimited scripts' },
];

export function PaywallIntroduction({ placement }: { placement: PaywallPlacement }): ReactElement {
  const { colors } = useTheme();
  const { title, reason } = TEXT_BY_PLACEMENT[placement];

  return (
    <View style={styles.introduction}>
      <AppText variant="display" role="heading">
        {title}
      </AppText>
      <AppText color="mutedText">{reason}</AppText>
      {BENEFITS.map(({ icon: Icon, text }) => (
        <View key={text} style={styles.benefit}>
          <Icon size={ICON_SIZE} color={colors.accentText} />
          <AppText style={styles.benefitText}>{text}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: SPACING.md },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  benefitText: { flex: 1 },
});
