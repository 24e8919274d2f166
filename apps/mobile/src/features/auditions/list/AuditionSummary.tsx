import type { Audition } from '@rehearsal-reader/contracts';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../ui/AppText';
import { formatCount } from '../../../ui/format-count';
import { Section } from '../../../ui/Section';
import { RADIUS, SPACING, useTheme } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { countAuditions } from '../audition-counts';
import { AuditionTotals } from '../AuditionTotals';
import { rankContacts, type CastingContact } from '../casting-contacts';

const TOP_CONTACT_COUNT = 3;
/** At the default text size. Larger text wraps the contacts onto more lines. */
const MIN_CONTACT_WIDTH = 88;

interface ContactButtonProps {
  contact: CastingContact;
  isSelected: boolean;
  onPress: () => void;
}

function ContactButton({ contact: { name, auditionCount }, isSelected, onPress }: ContactButtonProps): ReactElement {
  const { colors } = useTheme();
  const flexBasis = MIN_CONTACT_WIDTH * useWindowDimensions().fontScale;

  return (
    <Touchable
      label={`${name}, ${formatCount(auditionCount, 'audition')}`}
      accessibilityHint={isSelected ? 'Removes this filter' : 'Filters the list by this contact'}
      onPress={onPress}
      style={[styles.contact, { flexBasis }, isSelected && { backgroundColor: colors.highlight }]}
    >
      <AppText variant="headline">{auditionCount}</AppText>
      <AppText variant="caption" color="accentText" numberOfLines={2}>
        {name}
      </AppText>
    </Touchable>
  );
}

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
  const counts = useMemo(() => countAuditions(auditions), [auditions]);
  const topContacts = useMemo(() => rankContacts(auditions).slice(0, TOP_CONTACT_COUNT), [auditions]);

  return (
    <Section>
      <AuditionTotals counts={counts} />
      {topContacts.length > 0 && (
        <View style={styles.contacts}>
          <AppText variant="overline" color="mutedText" role="heading" style={styles.heading}>
            Calls you in most
          </AppText>
          {topContacts.map((contact) => (
            <ContactButton
              key={contact.name}
              contact={contact}
              isSelected={contact.name === selectedContactName}
              onPress={() => onContactChange(contact.name === selectedContactName ? null : contact.name)}
            />
          ))}
        </View>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  contacts: { flexDirection: 'row', flexWrap: 'wrap', padding: SPACING.sm },
  heading: { width: '100%', paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs },
  contact: { flexGrow: 1, paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs, borderRadius: RADIUS.sm },
});
