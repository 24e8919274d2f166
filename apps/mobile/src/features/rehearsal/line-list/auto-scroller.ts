import type { CancelTimer, Clock } from '../../../services/clock';

// This fraction of the viewport, above the current line, keeps the cue line visible.
const CONTEXT_FRACTION = 0.3;
// About two rows of text. Shorter scrolls would move a long speech at every word.
const MIN_SCROLL_DISTANCE = 64;
const MANUAL_SCROLL_TIMEOUT_MS = 4000;

export interface ScrollTarget {
  rowIndex: number;
  /** The position of the viewport's top edge, relative to the row's top edge. */
  viewOffset: number;
}

interface RowMetrics {
  rowHeight: number;
  viewportHeight: number;
  /** From 0 to 1. */
  spokenFraction: number;
}

export interface AutoScroller {
  requestScroll: (target: ScrollTarget) => void;
  handleDragStart: () => void;
  handleDragEnd: () => void;
}

/** Shows the whole row if it fits in the viewport, and otherwise follows the spoken words through it. */
export function calculateViewOffset({ rowHeight, viewportHeight, spokenFraction }: RowMetrics): number {
  const contextHeight = CONTEXT_FRACTION * viewportHeight;
  const overflowHeight = rowHeight - viewportHeight;
  if (overflowHeight <= 0) return Math.max(-contextHeight, overflowHeight);
  return Math.max(0, spokenFraction * rowHeight - contextHeight);
}

/** Defers each requested scroll during a drag and for `MANUAL_SCROLL_TIMEOUT_MS` after it. */
export function createAutoScroller(clock: Clock, scrollToTarget: (target: ScrollTarget) => void): AutoScroller {
  let appliedTarget: ScrollTarget | null = null;
  let deferredTarget: ScrollTarget | null = null;
  let isSuspended = false;
  let cancelTimer: CancelTimer | undefined;

  function isNearAppliedTarget({ rowIndex, viewOffset }: ScrollTarget): boolean {
    return (
      appliedTarget?.rowIndex === rowIndex && Math.abs(appliedTarget.viewOffset - viewOffset) < MIN_SCROLL_DISTANCE
    );
  }

  function requestScroll(target: ScrollTarget): void {
    deferredTarget = isSuspended ? target : null;
    if (isSuspended || isNearAppliedTarget(target)) return;
    appliedTarget = target;
    scrollToTarget(target);
  }

  return {
    requestScroll,
    handleDragStart() {
      cancelTimer?.();
      isSuspended = true;
      appliedTarget = null;
    },
    handleDragEnd() {
      cancelTimer = clock.startTimer(MANUAL_SCROLL_TIMEOUT_MS, () => {
        isSuspended = false;
        if (deferredTarget) requestScroll(deferredTarget);
      });
    },
  };
}
