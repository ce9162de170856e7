import {Text, Touchable} from '../../components';
import {createStyles, radii, sizes} from '../../theme';

/** One cell of a grid of short choices. Its `role` is 'radio' or 'checkbox', and `style` sets its width. */
export function ChoiceCell({label, isSelected, style, ...touchableProps}) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      aria-checked={isSelected}
      style={[styles.cell, isSelected && styles.selectedCell, style]}
      {...touchableProps}>
      <Text variant="badge" color={isSelected ? 'onFill' : 'text'}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({colors}) => ({
  cell: {
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
    backgroundColor: colors.surfaceMuted,
  },
  selectedCell: {backgroundColor: colors.primaryFill},
}));
