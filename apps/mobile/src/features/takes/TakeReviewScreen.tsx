import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRootNavigation, type RootScreenProps } from '../../app/routes';
import { useServices } from '../../app/services-context';
import { AppText } from '../../ui/AppText';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { IconButton } from '../../ui/IconButton';
import { FavoriteButton } from './FavoriteButton';
import { PlaybackLayout } from './PlaybackLayout';
import { isPlayableTake, type Take } from './take';
import { useTakeStore } from './take-store';
import { describeEarlyEnd, describeTake } from './take-text';
import { useTakeActions } from './use-take-actions';
import { VideoPlayback } from './VideoPlayback';

function TakeReview({ take }: { take: Take }): ReactElement {
  const byteCount = useServices().fileSystem.getByteCount(take.filePath);
  const navigation = useRootNavigation();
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
      {byteCount !== null && earlyEndMessage !== null && <Banner message={earlyEndMessage} />}
      {byteCount !== null && (
        <ButtonRow>
          {isPlayableTake(take) && (
            <Button
              label="Export"
              variant="secondary"
              onPress={() => navigation.navigate('TapeExport', { scriptId: take.scriptId, takeId: take.id })}
            />
          )}
          <Button label="Share" variant="secondary" onPress={() => void actions.shareTake()} />
          <Button label="Save to Files" variant="secondary" onPress={() => void actions.saveToFiles()} />
        </ButtonRow>
      )}
      <ButtonRow>
        <Button label="Record again" variant="secondary" onPress={() => void actions.recordAgain()} />
        {byteCount !== null && <Button label={take.isKept ? 'Done' : 'Keep'} onPress={actions.keepTake} />}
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
});
