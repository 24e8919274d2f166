import VideoOff from 'lucide-react-native/icons/video-off';
import type { ReactElement } from 'react';
import type { RootScreenProps } from '../../app/routes';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { useSignOutDeferral } from '../auth/auth-context';
import type { Script } from '../scripts/script';
import { useScript } from '../scripts/script-store';
import { ScriptUnavailableScreen } from '../scripts/ScriptUnavailableScreen';
import { TapeForm } from './draft/TapeForm';
import { useTapeDraft } from './draft/use-tape-draft';
import { ExportFailureView } from './output/ExportFailureView';
import { ExportProgressView } from './output/ExportProgressView';
import { useTapeExport } from './output/use-tape-export';

function TapeExport({ script, takeId }: { script: Script; takeId: string | undefined }): ReactElement {
  const draft = useTapeDraft(script, takeId);
  const { state, startExport, cancelExport, resetState } = useTapeExport(script.id);
  const exportDraft = (): void => void startExport(draft.submitDraft());
  useSignOutDeferral();

  if (draft.selection.availableTakes.length === 0) {
    return (
      <Screen>
        <EmptyState
          icon={VideoOff}
          title="No takes to export"
          message="The videos for this script are missing or won't play. Go back and tap Self-tape to film a new one."
        />
      </Screen>
    );
  }
  if (state.status === 'idle') return <TapeForm script={script} draft={draft} onSubmit={exportDraft} />;
  if (state.status === 'running') return <ExportProgressView fraction={state.fraction} onCancel={cancelExport} />;
  return <ExportFailureView failure={state} clips={draft.clips} onEdit={resetState} onRetry={exportDraft} />;
}

export function TapeExportScreen({ route: { params } }: RootScreenProps<'TapeExport'>): ReactElement {
  const script = useScript(params.scriptId);

  return script ? <TapeExport script={script} takeId={params.takeId} /> : <ScriptUnavailableScreen />;
}
