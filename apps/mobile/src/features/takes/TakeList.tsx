// SKELETON: replace this file.
import type { Script } from '../scripts/script';

export function TakeList(_props: { script: Script }): null {
  return null;
}
