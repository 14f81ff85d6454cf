import { StyleSheet } from 'react-native';

import { HStack, Text, VStack } from '../../../components/ui';

const BULLET = '• ';
/** A date, price, distance, economy or fault code. The one capturing group makes `split` keep the matches. */
const KEY_FIGURE_PATTERN =
  /(\d{1,2} [A-Z][a-z]{2} \d{4}|£\d+(?:[,.]\d+)*|\d+(?:[,.]\d+)* (?:miles|mpg)|\b[PCBU][0-3][0-9A-F]{3}\b)/;

function Line({ text }: { text: string }) {
  return (
    <Text selectable style={styles.text}>
      {text.split(KEY_FIGURE_PATTERN).map((part, index) =>
        index % 2 === 0 ? (
          part
        ) : (
          <Text key={index} variant="label" style={styles.text}>
            {part}
          </Text>
        ),
      )}
    </Text>
  );
}

function renderLine(line: string, index: number) {
  if (!line.startsWith(BULLET)) return <Line key={index} text={line} />;
  return (
    <HStack key={index} gap="sm" align="flex-start">
      <Text color="primary" style={[styles.text, styles.bullet]} aria-hidden>
        {BULLET.trim()}
      </Text>
      <Line text={line.slice(BULLET.length)} />
    </HStack>
  );
}

/** Lays out a reply's paragraphs and lists, with its key figures in bold. */
export function ReplyText({ text }: { text: string }) {
  return text.split('\n\n').map((paragraph, index) => (
    <VStack key={index} gap="xs">
      {paragraph.split('\n').map(renderLine)}
    </VStack>
  ));
}

const styles = StyleSheet.create({
  text: { fontSize: 15, lineHeight: 22 },
  bullet: { flexShrink: 0 },
});
