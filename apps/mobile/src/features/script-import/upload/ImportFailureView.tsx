import FileWarning from 'lucide-react-native/icons/file-exclamation-point';
import Lock from 'lucide-react-native/icons/lock';
import { useEffect, useState, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { Screen } from '../../../ui/Screen';
import { TextField } from '../../../ui/TextField';
import type { ImportFailure, RetryAction } from './import-failure';
import type { ImportUpload } from './use-import-upload';

interface ImportFailureViewProps {
  failure: ImportFailure;
  upload: ImportUpload;
  isText: boolean;
  onEnterText: () => void;
}

/** Names the cause of a failed import, and offers its next steps. */
export function ImportFailureView({ failure, upload, isText, onEnterText }: ImportFailureViewProps): ReactElement {
  const { title, message, retryAction, canEnterText } = failure;
  const { options, retryUpload, offerSubscription } = upload;
  const [password, setPassword] = useState('');
  const needsPassword = retryAction === 'enterPassword';

  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  const buttonByRetryAction: Record<RetryAction, ReactElement> = {
    retry: <Button label="Try again" onPress={retryUpload} />,
    subscribe: <Button label="See plans" onPress={() => void offerSubscription()} />,
    enterPassword: <Button label="Unlock" isDisabled={password === ''} onPress={() => retryUpload({ password })} />,
    useOcr: <Button label="Read it as a scan" onPress={() => retryUpload({ useOcr: true })} />,
    allowSingleCharacter: (
      <Button label="Import as a monologue" onPress={() => retryUpload({ allowSingleCharacter: true })} />
    ),
  };

  const enterTextButton = canEnterText && (
    <Button
      label={isText ? 'Edit the text' : 'Paste the text instead'}
      variant={retryAction ? 'plain' : 'primary'}
      onPress={onEnterText}
    />
  );

  // The password field is in the footer, so that it stays above the keyboard on a small phone.
  const footer = (
    <>
      {needsPassword && (
        <TextField
          label="Password"
          value={password}
          onChangeText={setPassword}
          onSubmitEditing={() => retryUpload({ password })}
          errorMessage={options.password ? "That password didn't work. Check it and try again." : undefined}
          secureTextEntry
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="go"
        />
      )}
      {retryAction ? buttonByRetryAction[retryAction] : enterTextButton}
    </>
  );

  return (
    <Screen footer={footer}>
      <EmptyState icon={needsPassword ? Lock : FileWarning} title={title} message={message} />
      {retryAction && enterTextButton}
    </Screen>
  );
}
