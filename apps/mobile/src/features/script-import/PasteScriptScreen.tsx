import type { ReactElement } from 'react';
import { ScriptTextForm } from './ScriptTextForm';

export function PasteScriptScreen(): ReactElement {
  return <ScriptTextForm />;
}
