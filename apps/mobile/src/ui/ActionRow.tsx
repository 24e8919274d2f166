import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { ListRow, type RowText } from './ListRow';
import { useTheme } from './theme';
import { Touchable } from './Touchable';

interface ActionRowProps extends RowText {
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  onPress: () => void;
}

/** A row of a `Section` that acts at once. */
export function ActionRow({ isDisabled = false, isBusy = false, onPress, ...rowText }: ActionRowProps): ReactElement {
  const { colors } = useTheme();

  return (
    <Touchable
      label={rowText.label}
      accessibilityHint={rowText.description}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      onPress={() => onPress()}
    >
      <ListRow {...rowText}>{isBusy && <ActivityIndicator aria-hidden color={colors.accentText} />}</ListRow>
    </Touchable>
  );
}
