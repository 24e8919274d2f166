import type { Audition } from '@rehearsal-reader/contracts';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../ui/AppText';
import { formatCount } from '../../../ui/format-count';
import { Section } from '../../../ui/Section';
import { SPACING, useTheme } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { countAuditions } from '../audition-counts';
import { AuditionTotals } from '../AuditionTotals';
import { rankContacts } from '../casting-contacts';

const TOP_CONTACT_COUNT = 3;

interface AuditionSummaryProps {
  auditions: readonly Audition[];
  selectedContactName: string | null;
  onContactChange: (contactName: string | null) => void;
}

export function AuditionSummary({
  auditions,
  selectedContactName,
  onContactChange,
}: AuditionSummaryProps): ReactElement {
  const { colors } = useTheme();
  const counts = useMemo(() => countAuditions(auditions), [auditions]);
  const topContacts = useMemo(() => rankContacts(auditions).slice(0, TOP_CONTACT_COUNT), [auditions]);

  return (
    <Section>
      <AuditionTotals counts={counts} />
      {topContacts.length > 0 && (
        <View>
          <AppText variant="overline" color="mutedText" role="heading" style={styles.heading}>
            Calls you in most
          </AppText>
          {topContacts.map(({ name, auditionCount }) => (
            <Touchable
              key={name}
              label={`${name}, ${formatCount(auditionCount, 'audition')}`}
              accessibilityHint="Filters the list by this contact"
              onPress={() => onContactChange(name === selectedContactName ? null : name)}
              style={[styles.contact, name === selectedContactName && { backgroundColor: colors.highlight }]}
            >
              <AppText numberOfLines={1} style={styles.name}>
                {name}
              </AppText>
              <AppText variant="headline">{auditionCount}</AppText>
            </Touchable>
          ))}
        </View>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
  contact: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingHorizontal: SPACING.lg },
  name: { flex: 1 },
});
