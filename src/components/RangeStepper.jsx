import {IconButton} from './Button';
import {Row, Stack} from './Layout';
import {Text} from './Text';

/** Names a `unit` of time, such as "week". `onStep` gets -1 for the previous one and 1 for the next. */
export function RangeStepper({unit, title, subtitle, canStepForward = true, onStep}) {
  return (
    <Row gap="md">
      <IconButton icon="chevron-left" label={`Previous ${unit}`} onPress={() => onStep(-1)} />
      <Stack flex={1} align="center" aria-live="polite">
        <Text variant="heading" align="center" maxFontSizeMultiplier={1.6}>
          {title}
        </Text>
        {subtitle}
      </Stack>
      <IconButton
        icon="chevron-right"
        label={`Next ${unit}`}
        disabled={!canStepForward}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}
