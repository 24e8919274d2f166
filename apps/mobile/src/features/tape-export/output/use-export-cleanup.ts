import { useEffect } from 'react';
import { useUserScope } from '../../../app/user-scope';
import { deleteExpiredExports } from './export-directories';

/** Deletes expired exports at launch. */
export function useExportCleanup(): void {
  const scope = useUserScope();

  useEffect(() => deleteExpiredExports(scope), [scope]);
}
