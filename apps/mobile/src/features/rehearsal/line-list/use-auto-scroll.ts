import { splitDisplayWords, type RehearsalView } from '@rehearsal-reader/rehearsal-engine';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useServices } from '../../../app/services-context';
import type { ScriptLine } from '../../scripts/script';
import { calculateViewOffset, createAutoScroller, type AutoScroller } from './auto-scroller';
import type { RehearsalController } from '../rehearsal-controller';

/** Keeps the current line visible in `list`. It subscribes outside React, so that progress does not render the list. */
export function useAutoScroll(
  list: FlashListRef<ScriptLine> | null,
  lines: readonly ScriptLine[],
  controller: RehearsalController,
): AutoScroller {
  const { clock } = useServices();
  const isMotionReduced = useReducedMotion();
  const autoScroller = useMemo(
    () =>
      createAutoScroller(clock, ({ lineIndex, viewOffset }) => {
        void list?.scrollToIndex({ index: lineIndex, viewOffset, animated: !isMotionReduced });
      }),
    [clock, list, isMotionReduced],
  );

  useEffect(() => {
    function followCurrentLine({ currentLineIndex, spokenWordCount }: RehearsalView): void {
      const line = lines[currentLineIndex];
      const rowLayout = list?.getLayout(currentLineIndex);
      if (!list || !line || !rowLayout) return;
      const viewOffset = calculateViewOffset({
        rowHeight: rowLayout.height,
        viewportHeight: list.getWindowSize().height,
        spokenFraction: spokenWordCount / splitDisplayWords(line.text).length,
      });
      autoScroller.requestScroll({ lineIndex: currentLineIndex, viewOffset });
    }

    followCurrentLine(controller.viewStore.getState());
    return controller.viewStore.subscribe(followCurrentLine);
  }, [autoScroller, controller, lines, list]);

  return autoScroller;
}
