import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import {StyleSheet, View} from 'react-native';

import {useTheme, useTint} from '../theme';

export function Icon({name, size = 22, color = 'text'}) {
  const {colors} = useTheme();
  return <MaterialDesignIcons name={name} size={size} color={colors[color]} aria-hidden />;
}

/** An icon on a rounded square in the tint of `tone`. */
export function IconTile({icon, tone = 'primary', size = 40, style}) {
  const shape = {width: size, height: size, borderRadius: size * 0.3, backgroundColor: useTint(tone)};
  return (
    <View style={[styles.tile, shape, style]}>
      <Icon name={icon} size={Math.round(size * 0.55)} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {alignItems: 'center', justifyContent: 'center'},
});
