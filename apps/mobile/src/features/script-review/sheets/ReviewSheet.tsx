import type { ReactElement } from 'react';
import { MyCharactersSheet } from '../../scripts/MyCharactersSheet';
import { scriptSchema, type Scene } from '../../scripts/script';
import type { EditorSheetProps } from '../use-script-draft';
import { CharactersSheet } from './CharactersSheet';
import { LineSheet } from './LineSheet';
import { SceneListSheet } from './SceneListSheet';
import { SceneSheet } from './SceneSheet';
import { SpeakerSheet } from './SpeakerSheet';
import { TextEditSheet } from './TextEditSheet';

export type SheetRequest =
  | { type: 'title' | 'myCharacters' | 'characters' | 'sceneList' }
  | { type: 'line' | 'speaker'; lineIndex: number }
  | { type: 'scene'; scene: Scene };

interface ReviewSheetProps extends EditorSheetProps {
  request: SheetRequest;
  onScrollToLine: (lineIndex: number) => void;
}

export function ReviewSheet({ request, onScrollToLine, ...sheetProps }: ReviewSheetProps): ReactElement {
  const { script, onEdit, onClose } = sheetProps;

  switch (request.type) {
    case 'title':
      return (
        <TextEditSheet
          title="Rename script"
          label="Title"
          text={script.title}
          schema={scriptSchema.shape.title}
          onCommit={(title) => onEdit((draft) => ({ ...draft, title }))}
          onClose={onClose}
        />
      );
    case 'myCharacters':
      return (
        <MyCharactersSheet
          script={script}
          onChange={(myCharacterIds) => onEdit((draft) => ({ ...draft, myCharacterIds }))}
          onClose={onClose}
        />
      );
    case 'characters':
      return <CharactersSheet {...sheetProps} />;
    case 'sceneList':
      return <SceneListSheet script={script} onScrollToLine={onScrollToLine} onClose={onClose} />;
    case 'line':
      return <LineSheet {...sheetProps} lineIndex={request.lineIndex} />;
    case 'speaker':
      return <SpeakerSheet {...sheetProps} lineIndex={request.lineIndex} />;
    case 'scene':
      return <SceneSheet {...sheetProps} scene={request.scene} />;
  }
}
