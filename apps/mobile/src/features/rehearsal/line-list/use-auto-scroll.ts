import { splitDisplayWords, type RehearsalView } from '@rehearsal-reader/rehearsal-engine';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useServices } from '../../../app/services-context';
import type { RehearsalController } from '../rehearsal-controller';
import { calculateViewOffset, createAutoScroller, type AutoScroller } from './auto-scroller';
import type { ScriptRow } from './script-rows';

/** Keeps the current line visible in `list`. It subscribes outside React, so that progress does not render the list. */
export function useAutoScroll(
  list: FlashListRef<ScriptRow> | null,
  rows: readonly ScriptRow[],
  controller: RehearsalController,
): AutoScroller {
  const { clock } = useServices();
  const isMotionReduced = useReducedMotion();
  const autoScroller = useMemo(
    () =>
      createAutoScroller(clock, ({ rowIndex, viewOffset }) => {
        void list?.scrollToIndex({ index: rowIndex, viewOffset, animated: !isMotionReduced });
      }),
    [clock, list, isMotionReduced],
  );

  useEffect(() => {
    function followCurrentLine({ currentLineIndex, spokenWordCount }: RehearsalView): void {
      const rowIndex = rows.findIndex(({ lineIndex }) => lineIndex === currentLineIndex);
      const line = rows[rowIndex]?.line;
      const rowLayout = line && list?.getLayout(rowIndex);
      if (!list || !line || !rowLayout) return;
      const viewOffset = calculateViewOffset({
        rowHeight: rowLayout.height,
        viewportHeight: list.getWindowSize().height,
        spokenFraction: spokenWordCount / splitDisplayWords(line.text).length,
      });
      autoScroller.requestScroll({ rowIndex, viewOffset });
    }

    followCurrentLine(controller.viewStore.getState());
    return controller.viewStore.subscribe(followCurrentLine);
  }, [autoScroller, controller, rows, list]);

  return autoScroller;
}
