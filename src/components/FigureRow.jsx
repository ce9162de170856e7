import {StyleSheet} from 'react-native';

import {Row, Stack} from './Layout';
import {Skeleton} from './Skeleton';
import {Text} from './Text';

/** Labeled numbers side by side, on as many lines as they need. One without `text` is loading, unless `hasFailed`. */
export function FigureRow({figures, hasFailed}) {
  return (
    <Row canWrap gap="md" align="flex-start">
      {figures.map(({label, text}) => (
        <Stack
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${text ?? 'not loaded'}`}
          style={styles.figure}>
          <Text variant="caption">{label}</Text>
          {text || hasFailed ? (
            <Text variant="heading">{text ?? '–'}</Text>
          ) : (
            <Skeleton width={48} height={22} />
          )}
        </Stack>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  figure: {flexGrow: 1, maxWidth: '100%'},
});
