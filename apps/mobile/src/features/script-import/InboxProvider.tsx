// SKELETON: replace this file.
import type { ReactNode } from 'react';

export function InboxProvider({ children }: { children: ReactNode }): ReactNode {
  return children;
}
