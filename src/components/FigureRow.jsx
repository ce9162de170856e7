import {useLayout} from '../theme';
import {Figure} from './Figure';
import {Row, Stack} from './Layout';
import {Skeleton} from './Skeleton';
import {Text} from './Text';

/**
 * Labeled numbers side by side, or stacked with large text.
 * A figure without `text` is loading, unless `hasFailed`.
 */
export function FigureRow({figures, hasFailed}) {
  const {hasLargeText} = useLayout();
  const Container = hasLargeText ? Stack : Row;
  return (
    <Container gap="md" align={hasLargeText ? 'stretch' : 'flex-end'}>
      {figures.map(({label, text, flex = 1}) => (
        <Stack
          key={label}
          flex={hasLargeText ? undefined : flex}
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
    </Container>
  );
}
