import type { FlashListRef } from '@shopify/flash-list';
import Undo from 'lucide-react-native/icons/undo-2';
import { useRef, useState, type ReactElement } from 'react';
import { useRootNavigation, type RootScreenProps } from '../../app/routes';
import { useDiscardGuard } from '../../app/use-discard-guard';
import { useSaveGuard } from '../../app/use-save-guard';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { Screen } from '../../ui/Screen';
import type { Script, ScriptLine } from '../scripts/script';
import { useScript, useScriptStore } from '../scripts/script-store';
import { ScriptUnavailableScreen } from '../scripts/ScriptUnavailableScreen';
import { ReviewList } from './list/ReviewList';
import { ReviewSheet, type SheetRequest } from './sheets/ReviewSheet';
import { useScriptDraft } from './use-script-draft';

function ScriptReview({ storedScript }: { storedScript: Script }): ReactElement {
  const navigation = useRootNavigation();
  const saveScript = useScriptStore((state) => state.saveScript);
  const guardSave = useSaveGuard();
  const { script, hasEdits, applyEdit, undoEdit } = useScriptDraft(storedScript);
  const disableDiscardGuard = useDiscardGuard(hasEdits);
  const [sheetRequest, setSheetRequest] = useState<SheetRequest | null>(null);
  const listRef = useRef<FlashListRef<ScriptLine>>(null);

  function saveAndLeave(): void {
    if (hasEdits && !guardSave(() => saveScript(script))) return;
    disableDiscardGuard();
    // After an import the stack has no Script detail, and `popTo` then replaces this screen with one.
    navigation.popTo('ScriptDetail', { scriptId: script.id });
  }

  function scrollToLine(lineIndex: number): void {
    // During an animation, FlashList measures the rows that pass, which moves the target row.
    void listRef.current?.scrollToIndex({ index: lineIndex, animated: false });
  }

  const footer = (
    <ButtonRow>
      <Button label="Undo" icon={Undo} variant="secondary" isDisabled={!hasEdits} onPress={undoEdit} />
      <Button label="Save" onPress={saveAndLeave} />
    </ButtonRow>
  );

  return (
    <Screen isScrollable={false} footer={footer}>
      <ReviewList script={script} listRef={listRef} onEdit={applyEdit} onOpenSheet={setSheetRequest} />
      {sheetRequest && (
        <ReviewSheet
          request={sheetRequest}
          script={script}
          onEdit={applyEdit}
          onScrollToLine={scrollToLine}
          onClose={() => setSheetRequest(null)}
        />
      )}
    </Screen>
  );
}

export function ScriptReviewScreen({ route }: RootScreenProps<'ScriptReview'>): ReactElement {
  const script = useScript(route.params.scriptId);

  return script ? <ScriptReview storedScript={script} /> : <ScriptUnavailableScreen />;
}
