import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { IconButton } from '../../../ui/IconButton';
import { ICON_SIZE, MIN_TARGET_SIZE, RADIUS, SPACING, TYPOGRAPHY, useTheme } from '../../../ui/theme';

export function SearchField({ query, onChange }: { query: string; onChange: (query: string) => void }): ReactElement {
  const { colors } = useTheme();

  return (
    <View style={[styles.field, { backgroundColor: colors.control }]}>
      <Search size={ICON_SIZE} color={colors.mutedText} />
      <TextInput
        role="searchbox"
        aria-label="Search auditions"
        placeholder="Search"
        placeholderTextColor={colors.mutedText}
        value={query}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={[styles.input, { color: colors.text }]}
      />
      {query !== '' && <IconButton label="Clear search" icon={X} color="mutedText" onPress={() => onChange('')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACING.md, borderRadius: RADIUS.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: SPACING.sm,
    fontSize: TYPOGRAPHY.body.fontSize,
  },
});
