import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRootNavigation, type RootScreenProps } from '../../app/routes';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { LoadingIndicator } from '../../ui/LoadingIndicator';
import { SPACING } from '../../ui/theme';
import { ScriptUnavailableScreen } from '../scripts/ScriptUnavailableScreen';
import type { PendingImport } from './pending-import';
import { usePendingImportStore } from './pending-import-store';
import { ScriptTextForm } from './ScriptTextForm';
import { ImportFailureView } from './upload/ImportFailureView';
import { useImportUpload } from './upload/use-import-upload';

function UploadView({ title, useOcr }: { title: string; useOcr: boolean }): ReactElement {
  const navigation = useRootNavigation();

  return (
    <Screen footer={<Button label="Cancel" variant="secondary" onPress={() => navigation.goBack()} />}>
      <View style={styles.status}>
        <LoadingIndicator label="Importing" size="large" />
        <AppText variant="title" role="heading" style={styles.text}>
          {useOcr ? 'Reading the scan…' : 'Finding who says what…'}
        </AppText>
        <AppText color="mutedText" style={styles.text}>
          {title}
        </AppText>
      </View>
      <AppText variant="caption" color="mutedText" style={styles.text}>
        Our server reads your sides and keeps no copy. They're never used to train AI.
      </AppText>
    </Screen>
  );
}

function ImportProgress({ pendingImport }: { pendingImport: PendingImport }): ReactElement {
  const upload = useImportUpload(pendingImport);
  const [isEnteringText, setIsEnteringText] = useState(false);

  if (isEnteringText) return <ScriptTextForm failedImport={pendingImport} />;
  if (upload.failure === null) return <UploadView title={pendingImport.title} useOcr={upload.options.useOcr} />;
  return (
    <ImportFailureView
      failure={upload.failure}
      upload={upload}
      isText={pendingImport.source.type === 'text'}
      onEnterText={() => setIsEnteringText(true)}
    />
  );
}

export function ImportProgressScreen({ route }: RootScreenProps<'ImportProgress'>): ReactElement {
  const pendingImports = usePendingImportStore((state) => state.pendingImports);
  // The screen stays visible after a success or a permanent failure deletes the record.
  const [pendingImport] = useState(() => pendingImports.find(({ id }) => id === route.params.importId));

  return pendingImport ? <ImportProgress pendingImport={pendingImport} /> : <ScriptUnavailableScreen />;
}

const styles = StyleSheet.create({
  status: { flexGrow: 1, justifyContent: 'center', gap: SPACING.md },
  text: { textAlign: 'center' },
});
