import Download from 'lucide-react-native/icons/download';
import Scissors from 'lucide-react-native/icons/scissors';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RootScreenProps } from '../../app/routes';
import { useServices } from '../../app/services-context';
import { AppText } from '../../ui/AppText';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { IconButton } from '../../ui/IconButton';
import { SPACING } from '../../ui/theme';
import { ToolbarButton } from '../../ui/ToolbarButton';
import { FavoriteButton } from './FavoriteButton';
import { MissingSoundBanner } from './MissingSoundBanner';
import { PlaybackLayout } from './PlaybackLayout';
import { isPlayableTake, type Take } from './take';
import { useTakeStore } from './take-store';
import { describeEarlyEnd, describeTake } from './take-text';
import { useTakeActions } from './use-take-actions';
import { VideoPlayback } from './VideoPlayback';

function TakeReview({ take }: { take: Take }): ReactElement {
  const byteCount = useServices().fileSystem.getByteCount(take.filePath);
  const hasFile = byteCount !== null;
  const actions = useTakeActions(take);
  const earlyEndMessage = describeEarlyEnd(take);

  return (
    <PlaybackLayout video={<VideoPlayback filePath={take.filePath} />}>
      <View style={styles.heading}>
        <View style={styles.title}>
          <AppText variant="title" role="heading">
            Take {take.number}
          </AppText>
          <AppText variant="caption" color="mutedText">
            {describeTake(take, byteCount)}
          </AppText>
        </View>
        <FavoriteButton take={take} />
        <IconButton label="Discard" icon={Trash} color="danger" onPress={() => void actions.discardTake()} />
      </View>
      {hasFile && earlyEndMessage !== null && <Banner message={earlyEndMessage} />}
      <MissingSoundBanner filePath={take.filePath} />
      {hasFile && (
        <View style={styles.toolbar}>
          {isPlayableTake(take) && <ToolbarButton label="Export" icon={Scissors} onPress={actions.openExport} />}
          <ToolbarButton label="Share" icon={Share} onPress={() => void actions.shareTake()} />
          <ToolbarButton label="Save to Files" icon={Download} onPress={() => void actions.saveToFiles()} />
        </View>
      )}
      <ButtonRow>
        <Button label="Record again" variant="secondary" onPress={() => void actions.recordAgain()} />
        {hasFile && <Button label={take.isKept ? 'Done' : 'Keep'} onPress={actions.keepTake} />}
      </ButtonRow>
    </PlaybackLayout>
  );
}

/** Renders nothing during the transition that follows the take's deletion. */
export function TakeReviewScreen({ route }: RootScreenProps<'TakeReview'>): ReactElement | null {
  const take = useTakeStore((state) => state.takes.find(({ id }) => id === route.params.takeId));

  return take ? <TakeReview key={take.id} take={take} /> : null;
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  toolbar: { flexDirection: 'row', paddingVertical: SPACING.xs },
});
