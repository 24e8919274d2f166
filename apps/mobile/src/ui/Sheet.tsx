import { usePreventRemove } from '@react-navigation/native';
import { createContext, useContext, useState, type ReactElement } from 'react';
import { Modal, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { AppText } from './AppText';
import { Button } from './Button';
import { PageLayout, type PageContentProps } from './PageLayout';
import { SPACING, useTheme } from './theme';

interface SheetProps extends PageContentProps {
  title: string;
  /** Called for the close button, the iOS swipe and the Android back button. */
  onClose: () => void;
  closeLabel?: string;
}

const IsInsideSheetContext = createContext(false);

/** If two nested modals unmount together, iOS leaves the outer one on screen, so navigation only closes the inner. */
function NestedSheetGuard({ onClose }: Pick<SheetProps, 'onClose'>): null {
  usePreventRemove(true, () => onClose());
  return null;
}

/** The platform's modal sheet. It is open while it is mounted. iOS presents one at a time, or one inside another. */
export function Sheet({ title, onClose, closeLabel = 'Done', ...contentProps }: SheetProps): ReactElement {
  const { colors } = useTheme();
  const { height: windowHeight } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const isNested = useContext(IsInsideSheetContext);
  const [bodyHeight, setBodyHeight] = useState(windowHeight);

  return (
    <Modal
      aria-label={title}
      animationType={isMotionReduced ? 'none' : 'slide'}
      presentationStyle="pageSheet"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={() => onClose()}
    >
      {isNested && <NestedSheetGuard onClose={onClose} />}
      <SafeAreaProvider style={{ backgroundColor: colors.background }}>
        <SafeAreaView edges={['top', 'left', 'right']} style={[styles.header, { borderBottomColor: colors.separator }]}>
          <AppText variant="headline" role="heading" numberOfLines={2} style={styles.fill}>
            {title}
          </AppText>
          <Button label={closeLabel} variant="plain" onPress={onClose} />
        </SafeAreaView>
        <View style={styles.fill} onLayout={(event) => setBodyHeight(event.nativeEvent.layout.height)}>
          <IsInsideSheetContext value>
            <PageLayout
              {...contentProps}
              safeAreaEdges={['bottom', 'left', 'right']}
              topOffset={windowHeight - bodyHeight}
            />
          </IsInsideSheetContext>
        </View>
      </SafeAreaProvider>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    paddingVertical: SPACING.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
});
