import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useRootNavigation } from '../../app/routes';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';

/** What a screen renders when `useScript` returns null. */
export function ScriptUnavailableScreen(): ReactElement {
  const navigation = useRootNavigation();

  return (
    <Screen
      footer={<Button label="Back to Scripts" onPress={() => navigation.popTo('Tabs', { screen: 'ScriptsTab' })} />}
    >
      <EmptyState
        icon={TriangleAlert}
        title="Couldn't open this script"
        message="Update the app, or import the file again."
      />
    </Screen>
  );
}
