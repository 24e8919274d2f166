import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { PRIVACY_SECTIONS, PRIVACY_SUMMARY } from './privacy-note';

export function PrivacyScreen(): ReactElement {
  const navigation = useNavigation();

  return (
    <Screen>
      <AppText variant="title">{PRIVACY_SUMMARY}</AppText>
      {PRIVACY_SECTIONS.map(({ title, statements }) => (
        <Section key={title} title={title}>
          {statements.map((statement) => (
            <ListRow key={statement.label} {...statement} />
          ))}
        </Section>
      ))}
      <Button label="Done" variant="secondary" onPress={() => navigation.goBack()} />
    </Screen>
  );
}
