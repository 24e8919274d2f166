import type { RehearsalView } from '@rehearsal-reader/rehearsal-engine';
import { useStore } from 'zustand';
import type { RehearsalController } from './rehearsal-controller';

/** Renders the calling component only when the selected value changes. */
export function useRehearsalView<Selection>(
  controller: RehearsalController,
  selectValue: (view: RehearsalView) => Selection,
): Selection {
  return useStore(controller.viewStore, selectValue);
}
