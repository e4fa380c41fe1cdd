import { foldCharacters } from '@minnebo/domain/text.js';
import { StyleSheet, Text } from 'react-native';
import { usePalette } from '../../hooks/common/usePalette.js';
import { useSearchWords } from '../../hooks/useSearchWords.js';
import { buildPassage } from '../../utils/searchPassage.js';
import { FONT_FAMILIES, getTint } from '../../utils/theme.js';

/**
 * The content of an `AppText`: `text`, or during a search its matching passage with the words marked.
 * `visibleLength` is the number of characters that always fit before the text is truncated.
 */
export default function MarkedText({ text, visibleLength = 40 }) {
  const palette = usePalette();
  const words = useSearchWords();
  if (!words.some((word) => foldCharacters(text).includes(word))) return text;

  const matchStyle = [styles.match, { backgroundColor: getTint(palette.accent) }];
  return buildPassage(text, words, visibleLength).map((segment, index) =>
    segment.isMatch ? (
      <Text key={index} style={matchStyle}>
        {segment.text}
      </Text>
    ) : (
      segment.text
    ),
  );
}

const styles = StyleSheet.create({ match: { fontFamily: FONT_FAMILIES.bold } });
