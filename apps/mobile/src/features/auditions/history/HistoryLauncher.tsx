import { useNavigation } from '@react-navigation/native';
import type { Audition } from '@rehearsal-reader/contracts';
import { useLayoutEffect, useState, type ReactElement } from 'react';
import { Button } from '../../../ui/Button';
import { HistorySheet } from './HistorySheet';

/** Adds a History button to the screen's header while it is mounted, and renders the sheet that the button opens. */
export function HistoryLauncher({ auditions }: { auditions: readonly Audition[] }): ReactElement | null {
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => <Button label="History" variant="plain" onPress={() => setIsSheetOpen(true)} />,
    });
    return () => navigation.setOptions({ headerRight: undefined });
  }, [navigation]);

  return isSheetOpen ? <HistorySheet auditions={auditions} onClose={() => setIsSheetOpen(false)} /> : null;
}
