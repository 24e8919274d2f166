import type { ReactElement } from 'react';
import { VIDEO_RESOLUTIONS } from '../../../services/camera';
import { ChoiceRow, LinkRow, SwitchRow } from '../../../ui/ListRow';
import { Section } from '../../../ui/Section';
import { Sheet } from '../../../ui/Sheet';
import { SliderRow } from '../../../ui/SliderRow';
import { formatMegabytes } from '../../takes/take-text';
import { useSelfTapeSettings, useSoundCheckOutcome, type SoundCheckOutcome } from '../self-tape-settings';
import { calculateBytesPerSecond } from '../recording/storage-limits';

const COUNTDOWN_RANGE = { min: 3, max: 15, step: 1 };
const READER_VOLUME_RANGE = { min: 0.1, max: 1, step: 0.1 };
const TIMED_DURATION_FACTOR_RANGE = { min: 0.6, max: 2, step: 0.1 };
const LABEL_BY_OUTCOME: Record<SoundCheckOutcome, string> = {
  passed: 'Passed',
  notRecognized: 'Not passed',
  notAudible: 'Not passed',
  skipped: 'Not done',
};

interface SettingsSheetProps {
  onSoundCheck: () => void;
  onClose: () => void;
}

function formatPercentage(fraction: number): string {
  return `${Math.round(fraction * 100)}%`;
}

function ReaderSection({ onSoundCheck }: Pick<SettingsSheetProps, 'onSoundCheck'>): ReactElement {
  const [settings, updateSettings] = useSelfTapeSettings();
  const outcome = useSoundCheckOutcome() ?? 'skipped';

  return (
    <Section
      title="Reader"
      footnote="Once the sound check passes, the reader listens for your cues. Timed cues give each of your lines as long as it took in your last rehearsal."
    >
      <SwitchRow
        label="Reader"
        description="Turn off to read with a live partner."
        isOn={settings.isReaderOn}
        onChange={(isReaderOn) => updateSettings({ isReaderOn })}
      />
      <SliderRow
        label="Reader volume"
        value={settings.readerVolume}
        range={READER_VOLUME_RANGE}
        formatValue={formatPercentage}
        onChange={(readerVolume) => updateSettings({ readerVolume })}
      />
      <SliderRow
        label="Timed cue length"
        value={settings.timedDurationFactor}
        range={TIMED_DURATION_FACTOR_RANGE}
        formatValue={formatPercentage}
        onChange={(timedDurationFactor) => updateSettings({ timedDurationFactor })}
      />
      <LinkRow label="Sound check" value={LABEL_BY_OUTCOME[outcome]} onPress={onSoundCheck} />
    </Section>
  );
}

export function SelfTapeSettingsSheet({ onSoundCheck, onClose }: SettingsSheetProps): ReactElement {
  const [settings, updateSettings] = useSelfTapeSettings();

  return (
    <Sheet title="Self-tape settings" onClose={onClose}>
      <ReaderSection onSoundCheck={onSoundCheck} />
      <Section title="On screen">
        <SwitchRow
          label="Prompter"
          description="Your next few words, beside the front lens."
          isOn={settings.isPrompterVisible}
          onChange={(isPrompterVisible) => updateSettings({ isPrompterVisible })}
        />
        <SwitchRow
          label="Framing guide"
          isOn={settings.isGuideVisible}
          onChange={(isGuideVisible) => updateSettings({ isGuideVisible })}
        />
        <SliderRow
          label="Countdown"
          value={settings.countdownSec}
          range={COUNTDOWN_RANGE}
          formatValue={(countdownSec) => `${countdownSec} s`}
          onChange={(countdownSec) => updateSettings({ countdownSec })}
        />
      </Section>
      <Section title="Video quality">
        {VIDEO_RESOLUTIONS.map((resolution) => (
          <ChoiceRow
            key={resolution}
            role="radio"
            label={resolution}
            description={`About ${formatMegabytes(60 * calculateBytesPerSecond(resolution))} a minute`}
            isChecked={resolution === settings.resolution}
            onPress={() => updateSettings({ resolution })}
          />
        ))}
      </Section>
    </Sheet>
  );
}
