import {View} from 'react-native';

import {createStyles, radii, sizes} from '../theme';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';
import {formatCount} from '../utils/text';

/** Changes `value` by one. `name` says what is counted. Without a `max`, reaching 0 is shown as a removal. */
export function Stepper({name, value, max, onChange}) {
  const styles = useStyles();
  return (
    <View style={styles.stepper}>
      <Touchable
        aria-label={`One less ${name}`}
        disabled={value === 0}
        onPress={() => onChange(value - 1)}
        style={styles.button}>
        <Icon
          name={value === 1 && max === undefined ? 'trash-can-outline' : 'minus'}
          size={18}
          color="heading"
        />
      </Touchable>
      <Text variant="strong" align="center" isTabular style={styles.value}>
        {formatCount(value)}
      </Text>
      <Touchable
        aria-label={`One more ${name}`}
        disabled={value === max}
        onPress={() => onChange(value + 1)}
        style={styles.button}>
        <Icon name="plus" size={18} color="heading" />
      </Touchable>
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.field,
    backgroundColor: colors.surfaceMuted,
  },
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
  },
  value: {minWidth: 20, marginHorizontal: -6, pointerEvents: 'none'},
}));
