import {Image, StyleSheet, View} from 'react-native';

import {Icon, selectTone, Text} from '../../components';
import {usePhotoUri} from '../../services/api/files';
import {radii, useTint} from '../../theme';
import {getProductInitials} from '../../utils/text';

export const TONES_BY_TILE_COLOR = {
  blue: 'primary',
  green: 'success',
  teal: 'teal',
  amber: 'warning',
  red: 'danger',
  rose: 'rose',
  indigo: 'indigo',
};

function Photo({path}) {
  const {data: uri} = usePhotoUri(path, 'thumbnail');
  return uri ? <Image source={{uri}} resizeMode="cover" style={StyleSheet.absoluteFill} /> : null;
}

/** A product's photo, or else its icon or initials on its color. With `width` "100%" it fills a tile. */
export function ProductImage({product, height = 40, width = height}) {
  const tone = TONES_BY_TILE_COLOR[product.color] ?? selectTone(product.name);
  return (
    <View aria-hidden style={[styles.frame, {width, height, backgroundColor: useTint(tone)}]}>
      {product.icon ? (
        <Icon name={product.icon} size={Math.round(height * 0.52)} color={tone} />
      ) : (
        <Text
          variant="heading"
          color={tone}
          allowFontScaling={false}
          style={{fontSize: height * 0.36, lineHeight: height * 0.5}}>
          {getProductInitials(product.name)}
        </Text>
      )}
      {product.photoPath && <Photo path={product.photoPath} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {alignItems: 'center', justifyContent: 'center', overflow: 'hidden', borderRadius: radii.field},
});
