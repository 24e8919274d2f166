import Trash from 'lucide-react-native/icons/trash';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { IconButton } from './IconButton';

const ACTION_WIDTH = 72;

interface SwipeToDeleteProps {
  onDelete: () => void;
  children: ReactNode;
}

/** Reveals a delete button on a left swipe. `children` must offer the same action to a screen reader. */
export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps): ReactElement {
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isRevealed, setIsRevealed] = useState(false);

  function requestDeletion(): void {
    swipeableRef.current?.close();
    onDelete();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setIsRevealed(true)}
      onSwipeableClose={() => setIsRevealed(false)}
      renderRightActions={() => (
        <View style={styles.action}>
          {isRevealed && <IconButton label="Delete" icon={Trash} color="danger" onPress={requestDeletion} />}
        </View>
      )}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  action: { width: ACTION_WIDTH, justifyContent: 'center' },
});
