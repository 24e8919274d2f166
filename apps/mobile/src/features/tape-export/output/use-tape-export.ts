import { useEffect, useRef, useState } from 'react';
import { useRootNavigation } from '../../../app/routes';
import { useUserScope } from '../../../app/user-scope';
import type { TapeFile } from '../tape-clip';
import { exportTape, type ExportFailure } from './export-tape';

type ExportState = { status: 'idle' } | { status: 'running'; fraction: number } | ExportFailure;

interface TapeExport {
  state: ExportState;
  /** Opens the TapeShare screen after a success. */
  startExport: (files: readonly TapeFile[]) => Promise<void>;
  cancelExport: () => void;
  resetState: () => void;
}

/** Runs one export at a time, and cancels it when the calling screen closes. */
export function useTapeExport(scriptId: string): TapeExport {
  const scope = useUserScope();
  const navigation = useRootNavigation();
  const [state, setState] = useState<ExportState>({ status: 'idle' });
  const abortControllerRef = useRef<AbortController>(null);
  const resetState = (): void => setState({ status: 'idle' });

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  async function startExport(files: readonly TapeFile[]): Promise<void> {
    if (abortControllerRef.current) return;
    abortControllerRef.current = new AbortController();
    const outcome = await exportTape(scope, {
      files,
      signal: abortControllerRef.current.signal,
      onProgress: (fraction) => setState({ status: 'running', fraction }),
    });
    abortControllerRef.current = null;

    if (outcome.status === 'exported') {
      const fileNames = files.map(({ fileName }) => fileName);
      navigation.navigate('TapeShare', { scriptId, exportId: outcome.exportId, fileNames });
      resetState();
    } else if (outcome.status === 'cancelled') resetState();
    else setState(outcome);
  }

  return { state, startExport, resetState, cancelExport: () => abortControllerRef.current?.abort() };
}
