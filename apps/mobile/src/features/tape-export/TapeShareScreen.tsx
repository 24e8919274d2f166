import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { useRootNavigation, type RootScreenProps } from '../../app/routes';
import { useUserScope } from '../../app/user-scope';
import type { ShareSheet } from '../../services/share-sheet';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { ChoiceRow, LinkRow, ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { useAuditionStore } from '../auditions/audition-store';
import { PlaybackLayout } from '../takes/PlaybackLayout';
import { sendVideo } from '../takes/send-video';
import { formatMegabytes } from '../takes/take-text';
import { VideoPlayback } from '../takes/VideoPlayback';
import { getExportDirectory, retainExport } from './output/export-directories';

/** Opens the script's latest audition if it has one, so that a tape is not logged twice. */
function AuditionRow({ scriptId }: { scriptId: string }): ReactElement {
  const navigation = useRootNavigation();
  const auditionId = useAuditionStore(
    (state) => state.listAuditions().find((audition) => audition.scriptId === scriptId)?.id,
  );

  return (
    <LinkRow
      label={auditionId === undefined ? 'Log this audition' : 'Logged in Auditions'}
      icon={ClipboardList}
      onPress={() => navigation.navigate('AuditionEdit', { auditionId, scriptId })}
    />
  );
}

export function TapeShareScreen({ navigation, route }: RootScreenProps<'TapeShare'>): ReactElement {
  const { scriptId, exportId, fileNames } = route.params;
  const scope = useUserScope();
  const [selectedName, setSelectedName] = useState(fileNames[0] ?? '');
  const getFilePath = (fileName: string): string => `${getExportDirectory(scope, exportId)}/${fileName}`;
  const describeSize = (fileName: string): string =>
    formatMegabytes(scope.services.fileSystem.getByteCount(getFilePath(fileName)) ?? 0);

  function sendFile(methodName: keyof ShareSheet): void {
    retainExport(scope, exportId);
    void sendVideo(scope.services, methodName, getFilePath(selectedName));
  }

  const footer = (
    <ButtonRow>
      <Button label="Save to Files" variant="secondary" onPress={() => sendFile('saveToFiles')} />
      <Button label="Share" icon={Share} onPress={() => sendFile('shareFile')} />
    </ButtonRow>
  );

  return (
    <PlaybackLayout video={<VideoPlayback key={selectedName} filePath={getFilePath(selectedName)} />} footer={footer}>
      {fileNames.length === 1 ? (
        <Section>
          <ListRow label={selectedName} description={describeSize(selectedName)} />
        </Section>
      ) : (
        <Section title={`${fileNames.length} files · Share one at a time`}>
          {fileNames.map((fileName) => (
            <ChoiceRow
              key={fileName}
              role="radio"
              label={fileName}
              description={describeSize(fileName)}
              isChecked={fileName === selectedName}
              onPress={() => setSelectedName(fileName)}
            />
          ))}
        </Section>
      )}
      <Section>
        <AuditionRow scriptId={scriptId} />
      </Section>
      <Button label="Done" variant="plain" onPress={() => navigation.popTo('ScriptDetail', { scriptId })} />
    </PlaybackLayout>
  );
}
