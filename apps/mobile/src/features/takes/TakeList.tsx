import CirclePlay from 'lucide-react-native/icons/circle-play';
import Share from 'lucide-react-native/icons/share';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRootNavigation } from '../../app/routes';
import { useServices } from '../../app/services-context';
import { AppText } from '../../ui/AppText';
import { LinkRow, ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import type { Script } from '../scripts/script';
import { FavoriteButton } from './FavoriteButton';
import type { Take } from './take';
import { groupTakesByScene } from './take-groups';
import { useTakeStore } from './take-store';
import { describeTake } from './take-text';

function TakeRow({ take }: { take: Take }): ReactElement {
  const navigation = useRootNavigation();
  const byteCount = useServices().fileSystem.getByteCount(take.filePath);
  const label = `Take ${take.number}`;
  const description = describeTake(take, byteCount);

  return (
    <View style={styles.row}>
      <Touchable
        label={label}
        accessibilityHint={description}
        onPress={() => navigation.navigate('TakeReview', { takeId: take.id })}
        style={styles.link}
      >
        <ListRow label={label} description={description} icon={byteCount === null ? TriangleAlert : CirclePlay}>
          {!take.isKept && (
            <AppText variant="overline" color="accentText">
              New
            </AppText>
          )}
        </ListRow>
      </Touchable>
      <FavoriteButton take={take} />
    </View>
  );
}

export function TakeList({ script }: { script: Script }): ReactElement {
  const navigation = useRootNavigation();
  const takes = useTakeStore((state) => state.takes);
  const groups = groupTakesByScene(script, takes);

  if (groups.length === 0) {
    return (
      <Section title="Takes">
        <ListRow label="No takes yet" description="Tap Self-tape to film one with your reader." />
      </Section>
    );
  }
  return (
    <>
      <Section>
        <LinkRow
          label="Export tape"
          description="Trimmed, slated and named for casting"
          icon={Share}
          onPress={() => navigation.navigate('TapeExport', { scriptId: script.id })}
        />
      </Section>
      {groups.map((group, groupIndex) => (
        <Section key={groupIndex} title={group.title}>
          {group.takes.map((take) => (
            <TakeRow key={take.id} take={take} />
          ))}
        </Section>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingRight: SPACING.sm },
  link: { flex: 1 },
});
