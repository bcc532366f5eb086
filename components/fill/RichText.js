import { Linking, Text as Span, StyleSheet } from 'react-native';
import { reportError } from '../../stores/feedback';
import { colors, fonts } from '../../theme';
import { parseMarkdown } from '../../utils/markdown';
import Text from '../Text';

function renderSpan({ text, bold, italic, url }, index) {
  if (!bold && !italic && !url) return text;
  return (
    <Span
      key={index}
      style={[bold && styles.bold, italic && styles.italic, url && styles.link]}
      {...(url && { role: 'link', onPress: () => Linking.openURL(url).catch(reportError) })}
    >
      {text}
    </Span>
  );
}

/** A form's text, given as `[{ text, isAnswer }]`, with its Markdown. Its children follow it. */
export default function RichText({ parts, children, ...props }) {
  if (!parts.length) return null;
  return (
    <Text {...props}>
      {parseMarkdown(parts).map(renderSpan)}
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  bold: fonts.bold,
  italic: { fontStyle: 'italic' },
  link: { color: colors.link, textDecorationLine: 'underline' },
});
