import { useState } from 'react';
import { WHOLE_SCENE_PLAN, type PracticePlan } from './practice-plan';

export interface Practice {
  plan: PracticePlan;
  /** Changes with `sceneKey` and with every `updatePlan` call, because each starts a new run. */
  runKey: number;
  /** Ends a drill unless `changes` has `drillLineIds`. */
  updatePlan: (changes: Partial<PracticePlan>) => void;
}

/** `sceneKey` identifies the scene and the actor's roles. Its change clears the line range and the drill. */
export function usePractice(sceneKey: string): Practice {
  const [state, setState] = useState({ sceneKey, plan: WHOLE_SCENE_PLAN, runKey: 0 });

  function updatePlan(changes: Partial<PracticePlan>): void {
    setState({ sceneKey, plan: { ...state.plan, drillLineIds: null, ...changes }, runKey: state.runKey + 1 });
  }

  if (sceneKey !== state.sceneKey) updatePlan({ lineRange: null });
  return { plan: state.plan, runKey: state.runKey, updatePlan };
}
