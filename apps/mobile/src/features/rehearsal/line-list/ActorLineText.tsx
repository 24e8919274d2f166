import type { ReactElement } from 'react';
import { Text } from 'react-native';
import { AppText } from '../../../ui/AppText';
import { useTheme } from '../../../ui/theme';
import { splitHiddenText, type LineSegments } from './line-segments';

interface ActorLineTextProps {
  segments: LineSegments;
  nativeID?: string;
}

/** Masked letters are drawn in the colour of their background, so that revealing them does not change the layout. */
export function ActorLineText({ segments, nativeID }: ActorLineTextProps): ReactElement {
  const { colors } = useTheme();

  return (
    <AppText variant="largeDialogue" nativeID={nativeID}>
      <Text style={{ backgroundColor: colors.accent, color: colors.onAccent }}>{segments.spokenText}</Text>
      <Text style={{ backgroundColor: colors.highlight }}>
        {segments.visibleText}
        {splitHiddenText(segments).map(({ text, isMasked }, spanIndex) =>
          isMasked ? (
            <Text key={spanIndex} aria-hidden style={{ color: colors.highlight }}>
              {text}
            </Text>
          ) : (
            text
          ),
        )}
      </Text>
    </AppText>
  );
}
