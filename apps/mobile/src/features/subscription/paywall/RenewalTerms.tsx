import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useRootNavigation } from '../../../app/routes';
import { useServices } from '../../../app/services-context';
import { AppText } from '../../../ui/AppText';
import { Button } from '../../../ui/Button';
import { ButtonRow } from '../../../ui/ButtonRow';
import { useStoreDetails } from '../store-details';

export function RenewalTerms(): ReactElement {
  const { openUrl } = useServices();
  const navigation = useRootNavigation();
  const { storeName, termsUrl } = useStoreDetails();

  return (
    <View>
      <AppText variant="caption" color="mutedText">
        You pay through {storeName} when you confirm, or when a free trial ends. Your subscription renews automatically
        unless you cancel there at least 24 hours before the period ends. Your takes stay yours if you cancel.
      </AppText>
      <ButtonRow>
        <Button label="Terms" variant="plain" onPress={() => openUrl(termsUrl)} />
        <Button label="Privacy" variant="plain" onPress={() => navigation.navigate('Privacy')} />
      </ButtonRow>
    </View>
  );
}
