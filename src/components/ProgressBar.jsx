import {View} from 'react-native';

import {createStyles, radii} from '../theme';

/** `progress` runs from 0 to 1. Without a `label` the bar is decoration, hidden from screen readers. */
export function ProgressBar({progress, label}) {
  const styles = useStyles();
  const percent = Math.round(progress * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-hidden={!label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}>
      <View style={[styles.fill, {width: `${percent}%`}]} />
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  track: {height: 6, overflow: 'hidden', borderRadius: radii.pill, backgroundColor: colors.border},
  fill: {height: '100%', borderRadius: radii.pill, backgroundColor: colors.chartBar},
}));
