import Play from 'lucide-react-native/icons/play';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { useRootNavigation } from '../../../app/routes';
import type { VideoViewHandle } from '../../../services/video-player';
import { AppText } from '../../../ui/AppText';
import { Button } from '../../../ui/Button';
import { ButtonRow } from '../../../ui/ButtonRow';
import { formatDuration } from '../../../ui/format-duration';
import { Section } from '../../../ui/Section';
import { SliderRow } from '../../../ui/SliderRow';
import { PlaybackLayout } from '../../takes/PlaybackLayout';
import { MIN_TRIM_DURATION_SEC, moveTrimEnd, moveTrimStart, TRIM_STEP_SEC, type Trim } from '../../takes/trim';
import { VideoPlayback } from '../../takes/VideoPlayback';
import type { TapeClip } from '../tape-clip';

const CUT_PREVIEW_DURATION_SEC = 4;

interface TrimEditorProps {
  video: Pick<TapeClip, 'filePath' | 'durationSec' | 'trim'>;
  /** The trim that Reset restores. */
  presetTrim: Trim;
  onChange: (trim: Trim) => void;
  /** Further actions. */
  children?: ReactNode;
}

/** Formats 65.25 as "1:05.3". */
function formatCutTime(timeSec: number): string {
  const tenthCount = Math.round(timeSec * 10);
  return `${formatDuration(Math.floor(tenthCount / 10))}.${tenthCount % 10}`;
}

/** A screen on which the player shows the frame at each cut, and plays the seconds beside it. */
export function TrimEditor({ video, presetTrim, onChange, children }: TrimEditorProps): ReactElement {
  const navigation = useRootNavigation();
  const playerRef = useRef<VideoViewHandle>(null);
  const { filePath, durationSec, trim } = video;
  const { startSec, endSec } = trim;
  const previewDurationSec = Math.min(CUT_PREVIEW_DURATION_SEC, endSec - startSec);

  function changeTrim(nextTrim: Trim, visibleBound: keyof Trim): void {
    onChange(nextTrim);
    playerRef.current?.showFrame(nextTrim[visibleBound]);
  }

  function playPreview(previewStartSec: number): void {
    playerRef.current?.playRange(previewStartSec, previewStartSec + previewDurationSec);
  }

  const footer = (
    <ButtonRow>
      <Button label="Reset" variant="secondary" onPress={() => changeTrim(presetTrim, 'startSec')} />
      <Button label="Done" onPress={() => navigation.goBack()} />
    </ButtonRow>
  );

  return (
    <PlaybackLayout video={<VideoPlayback ref={playerRef} filePath={filePath} />} footer={footer}>
      {durationSec > MIN_TRIM_DURATION_SEC && (
        <Section>
          <SliderRow
            label="Start"
            value={startSec}
            range={{ min: 0, max: durationSec - MIN_TRIM_DURATION_SEC, step: TRIM_STEP_SEC }}
            formatValue={formatCutTime}
            onChange={(timeSec) => changeTrim(moveTrimStart(trim, timeSec), 'startSec')}
          />
          <SliderRow
            label="End"
            value={endSec}
            range={{ min: MIN_TRIM_DURATION_SEC, max: durationSec, step: TRIM_STEP_SEC }}
            formatValue={formatCutTime}
            onChange={(timeSec) => changeTrim(moveTrimEnd(trim, timeSec), 'endSec')}
          />
        </Section>
      )}
      <ButtonRow>
        <Button label="Play start" icon={Play} variant="secondary" onPress={() => playPreview(startSec)} />
        <Button
          label="Play end"
          icon={Play}
          variant="secondary"
          onPress={() => playPreview(endSec - previewDurationSec)}
        />
      </ButtonRow>
      <AppText variant="caption" color="mutedText">
        Exports {formatDuration(endSec - startSec)} of {formatDuration(durationSec)}. The original stays whole.
      </AppText>
      {children}
    </PlaybackLayout>
  );
}
