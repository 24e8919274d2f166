import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSaveGuard } from '../../app/use-save-guard';
import { useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import type { Take } from './take';
import { useTakeStore } from './take-store';

export function FavoriteButton({ take }: { take: Take }): ReactElement {
  const { colors } = useTheme();
  const saveTake = useTakeStore((state) => state.saveTake);
  const guardSave = useSaveGuard();
  const { isFavorite } = take;

  return (
    <Touchable
      label={`Favourite take ${take.number}`}
      role="checkbox"
      aria-checked={isFavorite}
      onPress={() => guardSave(() => saveTake({ ...take, isFavorite: !isFavorite }))}
      style={styles.button}
    >
      <Star color={isFavorite ? colors.accentText : colors.mutedText} fill={isFavorite ? colors.accent : 'none'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
