import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useRootNavigation } from '../../../app/routes';
import { IconButton } from '../../../ui/IconButton';
import { overlayStyles } from './overlay-styles';

interface IdleOverlayProps {
  /** Shown opposite the Close button. */
  headerControl?: ReactNode;
  /** Shown at the bottom. */
  children?: ReactNode;
}

/** The layout of each camera screen while it is not recording. */
export function IdleOverlay({ headerControl, children }: IdleOverlayProps): ReactElement {
  const navigation = useRootNavigation();

  return (
    <ScrollView bounces={false} style={overlayStyles.fill} contentContainerStyle={overlayStyles.content}>
      <View style={overlayStyles.row}>
        <View style={overlayStyles.circle}>
          <IconButton label="Close" icon={X} onPress={() => navigation.goBack()} />
        </View>
        {headerControl}
      </View>
      <View style={overlayStyles.fill} />
      {children}
    </ScrollView>
  );
}
