import type { ReactElement } from 'react';
import { useRootNavigation } from '../../../app/routes';
import { LinkRow, SwitchRow } from '../../../ui/ListRow';
import { Section, SectionContent } from '../../../ui/Section';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { describeClipDuration } from '../tape-clip';
import type { TapeDraft } from './use-tape-draft';

const POSITION_OPTIONS = [
  { value: 'first', label: 'First' },
  { value: 'last', label: 'Last' },
  { value: 'omitted', label: 'No slate' },
] as const;

export function SlateSection({ draft }: { draft: TapeDraft }): ReactElement {
  const navigation = useRootNavigation();
  const { slateClip, isJoined, preferences, updatePreferences } = draft;

  if (!slateClip) {
    return (
      <Section title="Slate">
        <LinkRow
          label="Record a slate"
          description="Film it once and use it in every tape"
          onPress={() => navigation.navigate('SlateCamera')}
        />
      </Section>
    );
  }
  return (
    <Section title="Slate">
      <LinkRow
        label={slateClip.label}
        description={describeClipDuration(slateClip)}
        onPress={() => navigation.navigate('Slate')}
      />
      {isJoined ? (
        <SectionContent>
          <SegmentedControl
            label="Slate position"
            options={POSITION_OPTIONS}
            value={preferences.slatePosition}
            onChange={(slatePosition) => updatePreferences({ slatePosition })}
          />
        </SectionContent>
      ) : (
        <SwitchRow
          label="Include slate"
          isOn={preferences.slatePosition !== 'omitted'}
          onChange={(isOn) => updatePreferences({ slatePosition: isOn ? 'first' : 'omitted' })}
        />
      )}
    </Section>
  );
}
