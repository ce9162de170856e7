import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {BackHandler, Platform, View} from 'react-native';

import {createStyles, radii} from '../theme';
import {Row} from './Layout';
import {ScreenHeader} from './ScreenHeader';
import {Text} from './Text';

/** The header of a form in steps. Back returns to the previous step; `children` replace the step count. */
export function StepHeader({title, stepIndex, stepCount, onStepChange, children}) {
  const styles = useStyles();
  const isFocused = useIsFocused();
  const progressText = `Step ${stepIndex + 1} of ${stepCount}`;

  useEffect(() => {
    if (Platform.OS !== 'android' || stepIndex === 0 || !isFocused) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onStepChange(stepIndex - 1);
      return true;
    });
    return () => subscription.remove();
  }, [isFocused, stepIndex, onStepChange]);

  return (
    <>
      <ScreenHeader title={title} onBack={stepIndex > 0 ? () => onStepChange(stepIndex - 1) : undefined}>
        {children ?? (
          <Text variant="caption" maxFontSizeMultiplier={1.2}>
            {progressText}
          </Text>
        )}
      </ScreenHeader>
      <Row accessible gap="xs" role="progressbar" aria-label={progressText}>
        {Array.from({length: stepCount}, (_, index) => (
          <View key={index} style={[styles.segment, index <= stepIndex && styles.reachedSegment]} />
        ))}
      </Row>
    </>
  );
}

const useStyles = createStyles(({colors}) => ({
  segment: {flex: 1, height: 4, borderRadius: radii.pill, backgroundColor: colors.border},
  reachedSegment: {backgroundColor: colors.chartBar},
}));
