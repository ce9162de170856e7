import {Figure} from './Figure';
import {Row, Stack} from './Layout';
import {Skeleton} from './Skeleton';
import {Text} from './Text';

/** Labeled numbers side by side. A figure without `text` is loading, unless `hasFailed`. */
export function FigureRow({figures, hasFailed}) {
  return (
    <Row gap="md" align="flex-end">
      {figures.map(({label, text, flex = 1}) => (
        <Stack
          key={label}
          flex={flex}
          accessible
          role="group"
          aria-label={`${label}: ${text ?? 'not loaded'}`}>
          <Text variant="caption">{label}</Text>
          {text || hasFailed ? (
            <Figure variant="heading">{text ?? '–'}</Figure>
          ) : (
            <Skeleton width="70%" height={22} />
          )}
        </Stack>
      ))}
    </Row>
  );
}
