import { useRecyclingState } from '@shopify/flash-list';
import type { PressableProps } from 'react-native';

interface LineRevealOptions {
  lineId: string;
  /** False when the hide mode leaves nothing to reveal. */
  hasHiddenText: boolean;
  onReveal: () => void;
}

interface LineReveal {
  isRevealed: boolean;
  revealProps: Pick<PressableProps, 'onLongPress' | 'onPressOut' | 'accessibilityActions' | 'onAccessibilityAction'>;
}

/** Shows a hidden line while it is held. For a screen reader or switch control, an accessibility action toggles it. */
export function useLineReveal({ lineId, hasHiddenText, onReveal }: LineRevealOptions): LineReveal {
  const [isRevealed, setIsRevealed] = useRecyclingState(false, [lineId, hasHiddenText]);

  function revealLine(): void {
    if (!hasHiddenText) return;
    setIsRevealed(true);
    onReveal();
  }

  return {
    isRevealed,
    revealProps: {
      // Always set: without it, the release of a hold that outlasts its line would count as a tap.
      onLongPress: revealLine,
      onPressOut: () => setIsRevealed(false),
      accessibilityActions: hasHiddenText
        ? [{ name: 'toggleLine', label: isRevealed ? 'Hide line' : 'Show line' }]
        : [],
      onAccessibilityAction: () => (isRevealed ? setIsRevealed(false) : revealLine()),
    },
  };
}
