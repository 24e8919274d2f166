import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { useServices } from '../../../app/services-context';
import { AppText } from '../../../ui/AppText';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { formatCount } from '../../../ui/format-count';
import { formatDuration } from '../../../ui/format-duration';
import { Screen } from '../../../ui/Screen';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { TextField } from '../../../ui/TextField';
import { SPACING } from '../../../ui/theme';
import type { Script } from '../../scripts/script';
import { formatMegabytes } from '../../takes/take-text';
import { estimateByteCount, sumTrimmedDurationSec } from '../tape-clip';
import { MAX_BASE_NAME_LENGTH } from './file-names';
import { SlateSection } from './SlateSection';
import { TakesSection } from './TakesSection';
import type { TapeDraft } from './use-tape-draft';

const JOIN_OPTIONS = [
  { value: true, label: 'One file' },
  { value: false, label: 'Separate files' },
];

function FileFields({ draft }: { draft: TapeDraft }): ReactElement {
  const { clips, files, joinConflict, preferences } = draft;
  // Without re-encoding, a clip after the first can start only at a key frame.
  const hasApproximateCut = files.some((file) => file.clips.slice(1).some(({ trim }) => trim.startSec > 0));

  return (
    <View style={styles.fields}>
      {clips.length > 1 && joinConflict === null && (
        <SegmentedControl
          label="Export as"
          options={JOIN_OPTIONS}
          value={preferences.shouldJoin}
          onChange={(shouldJoin) => draft.updatePreferences({ shouldJoin })}
        />
      )}
      {hasApproximateCut && (
        <AppText variant="caption" color="mutedText">
          In one file, a video can start a moment before its trim. Separate files start exactly.
        </AppText>
      )}
      {files.map(({ fileKey, baseName }, fileIndex) => (
        <TextField
          key={fileKey}
          label={files.length === 1 ? 'File name' : `File name ${fileIndex + 1}`}
          value={baseName}
          onChangeText={(text) => draft.renameFile(fileKey, text)}
          maxLength={MAX_BASE_NAME_LENGTH}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="done"
        />
      ))}
    </View>
  );
}

function TapeSummary({ draft: { clips, files } }: { draft: TapeDraft }): ReactElement {
  const sizeText = formatMegabytes(estimateByteCount(useServices().fileSystem, clips));
  const durationText = formatDuration(sumTrimmedDurationSec(clips));

  return (
    <AppText variant="caption" color="mutedText" style={styles.summary}>
      {files.length === 0
        ? 'Choose at least one take'
        : `${formatCount(files.length, 'MP4 file')} · ${durationText} · about ${sizeText}`}
    </AppText>
  );
}

interface TapeFormProps {
  script: Script;
  draft: TapeDraft;
  onSubmit: () => void;
}

export function TapeForm({ script, draft, onSubmit }: TapeFormProps): ReactElement {
  const nameInputRef = useRef<TextInput>(null);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const isNameMissing = draft.preferences.actorName.trim() === '';

  function submitForm(): void {
    setWasSubmitted(true);
    if (isNameMissing) nameInputRef.current?.focus();
    else onSubmit();
  }

  const footer = (
    <>
      <TapeSummary draft={draft} />
      <Button label="Export" isDisabled={draft.files.length === 0} onPress={submitForm} />
    </>
  );

  return (
    <Screen footer={footer}>
      {draft.joinConflict !== null && (
        <Banner message={`${draft.joinConflict} Export separate files, or record one of them again.`} />
      )}
      <TextField
        ref={nameInputRef}
        label="Your name"
        placeholder="As casting knows you"
        value={draft.preferences.actorName}
        onChangeText={(actorName) => draft.updatePreferences({ actorName })}
        errorMessage={wasSubmitted && isNameMissing ? 'Enter your name. It goes in the file name.' : undefined}
        maxLength={MAX_BASE_NAME_LENGTH}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        returnKeyType="done"
      />
      <TakesSection script={script} selection={draft.selection} />
      <SlateSection draft={draft} />
      <FileFields draft={draft} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.lg },
  summary: { textAlign: 'center' },
});
