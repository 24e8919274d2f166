import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ListRow } from '../../ui/ListRow';
import { Touchable } from '../../ui/Touchable';

interface ActionRowProps {
  label: string;
  icon?: LucideIcon;
  description?: string;
  isDisabled?: boolean;
  onPress: () => void;
}

/** A row of a `Section` that acts at once. */
export function ActionRow({ isDisabled = false, onPress, ...rowText }: ActionRowProps): ReactElement {
  return (
    <Touchable
      label={rowText.label}
      accessibilityHint={rowText.description}
      disabled={isDisabled}
      onPress={() => onPress()}
    >
      <ListRow {...rowText} />
    </Touchable>
  );
}
