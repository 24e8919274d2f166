import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useServices } from '../../../app/services-context';
import { Button } from '../../../ui/Button';
import { ButtonRow } from '../../../ui/ButtonRow';
import { EmptyState } from '../../../ui/EmptyState';
import { formatDuration } from '../../../ui/format-duration';
import { IconButton } from '../../../ui/IconButton';
import { ListRow } from '../../../ui/ListRow';
import { Screen } from '../../../ui/Screen';
import { Section } from '../../../ui/Section';
import { sendVideo } from '../../takes/send-video';
import { formatMegabytes } from '../../takes/take-text';
import type { TapeClip } from '../tape-clip';
import type { ExportFailure } from './export-tape';

interface ExportFailureViewProps {
  failure: ExportFailure;
  clips: readonly TapeClip[];
  onEdit: () => void;
  onRetry: () => void;
}

function describeFailure(failure: ExportFailure): string {
  switch (failure.status) {
    case 'storageFull':
      return `Your phone is out of storage. Free up ${formatMegabytes(failure.missingByteCount)} and try again.`;
    case 'unreadable':
      return "One of these videos can't be read. Play each one, and leave out any that is damaged.";
    case 'failed':
      return "The file couldn't be written. Check your free storage and try again.";
  }
}

export function ExportFailureView({ failure, clips, onEdit, onRetry }: ExportFailureViewProps): ReactElement {
  const services = useServices();
  const footer = (
    <ButtonRow>
      <Button label="Change tape" variant="secondary" onPress={onEdit} />
      <Button label="Try again" onPress={onRetry} />
    </ButtonRow>
  );

  return (
    <Screen footer={footer}>
      <EmptyState icon={TriangleAlert} title="Couldn't export" message={describeFailure(failure)} />
      <Section title="Send the originals instead" footnote="They are safe, and go out untrimmed.">
        {clips.map(({ label, filePath, durationSec }) => (
          <ListRow key={filePath} label={label} description={formatDuration(durationSec)}>
            <IconButton
              label={`Save ${label} to Files`}
              icon={Download}
              color="accentText"
              onPress={() => void sendVideo(services, 'saveToFiles', filePath)}
            />
            <IconButton
              label={`Share ${label}`}
              icon={Share}
              color="accentText"
              onPress={() => void sendVideo(services, 'shareFile', filePath)}
            />
          </ListRow>
        ))}
      </Section>
    </Screen>
  );
}
