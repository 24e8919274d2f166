import type { RehearsalView } from '@rehearsal-reader/rehearsal-engine';
import type { LucideIcon } from 'lucide-react-native';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Hourglass from 'lucide-react-native/icons/hourglass';
import MessageSquareQuote from 'lucide-react-native/icons/message-square-quote';
import Pointer from 'lucide-react-native/icons/pointer';
import Repeat from 'lucide-react-native/icons/repeat';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { StyleSheet, View, type TextProps } from 'react-native';
import { useShallow } from 'zustand/shallow';
import { AppText } from '../../../ui/AppText';
import { SPACING, useTheme, type ColorName } from '../../../ui/theme';
import type { RehearsalController } from '../rehearsal-controller';
import { useRehearsalView } from '../use-rehearsal-view';
import { LevelMeter } from './LevelMeter';

const STATUS_ICON_SIZE = 28;
// Text that wraps would change the footer's height, and move the script, at each change of phase.
const SINGLE_LINE_PROPS: TextProps = { numberOfLines: 1, adjustsFontSizeToFit: true };

interface Status {
  title: string;
  caption: string;
  color: ColorName;
  /** Null shows the level meter. */
  icon: LucideIcon | null;
}

function selectActorStatus({ cueMode, isLineHintVisible }: RehearsalView): Status {
  const color = 'accentText';
  if (cueMode !== 'listening') return { title: 'Your turn', caption: 'Then tap Next', color, icon: Pointer };
  if (isLineHintVisible) return { title: 'Line?', caption: 'Say “line” or tap it', color, icon: null };
  return { title: 'Your turn', caption: 'Listening', color, icon: null };
}

function selectStatus(view: RehearsalView): Status {
  switch (view.phase) {
    case 'actorTurn':
      return selectActorStatus(view);
    case 'readerSpeaking': {
      if (view.isLoopRestarting) return { title: 'Again', caption: 'From the top', color: 'text', icon: Repeat };
      const caption = view.readerMode === 'voice' ? 'Speaking' : 'Captions only';
      return { title: 'Reader', caption, color: 'text', icon: Volume2 };
    }
    case 'prompting':
      return { title: 'Prompting', caption: 'Tap for the full line', color: 'text', icon: MessageSquareQuote };
    case 'ready':
      return { title: 'Stand by', caption: 'Getting ready', color: 'mutedText', icon: Hourglass };
    case 'paused':
    case 'finished':
      return { title: 'Paused', caption: 'Tap a line to start', color: 'text', icon: CirclePause };
  }
}

export function RehearsalStatus({ controller }: { controller: RehearsalController }): ReactElement {
  const { colors } = useTheme();
  const { title, caption, color, icon: Icon } = useRehearsalView(controller, useShallow(selectStatus));

  return (
    <View style={styles.status}>
      {Icon ? <Icon size={STATUS_ICON_SIZE} color={colors[color]} /> : <LevelMeter controller={controller} />}
      <View style={styles.text}>
        <AppText variant="title" color={color} {...SINGLE_LINE_PROPS}>
          {title}
        </AppText>
        <AppText variant="caption" color="mutedText" {...SINGLE_LINE_PROPS}>
          {caption}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
