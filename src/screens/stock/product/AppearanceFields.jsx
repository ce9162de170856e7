import {useWatch} from 'react-hook-form';
import {View} from 'react-native';

import {Card, Field, Icon, Row, Text, TextButton, Touchable, TrailingLayout} from '../../../components';
import {createStyles, radii, sizes, useTheme} from '../../../theme';
import {PhotoUploadControls} from '../../common/PhotoUpload';
import {ProductImage, TONES_BY_TILE_COLOR} from '../../common/ProductImage';

const ICONS_BY_LABEL = {
  Initials: null,
  Box: 'package-variant-closed',
  Coffee: 'coffee',
  Tea: 'tea',
  Cup: 'cup',
  Bottle: 'bottle-soda',
  Croissant: 'food-croissant',
  Cupcake: 'cupcake',
  Cookie: 'cookie',
  Burger: 'hamburger',
  Apple: 'food-apple',
  Leaf: 'leaf',
  Flower: 'flower',
  Gift: 'gift',
  Bag: 'shopping',
  Shirt: 'tshirt-crew',
  Shoe: 'shoe-sneaker',
  Book: 'book-open-page-variant',
  Lipstick: 'lipstick',
  Phone: 'cellphone',
  Tools: 'hammer-wrench',
};

function Swatch({label, isSelected, onPress, children}) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.swatch, isSelected && styles.selectedSwatch]}>
      {children}
    </Touchable>
  );
}

/** How the product looks in the point of sale: a photo, or an icon on a color. */
export function AppearanceFields({form, photoUpload}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const [name, icon, color, photoPath] = useWatch({
    control: form.control,
    name: ['name', 'icon', 'color', 'photoPath'],
  });
  const setValue = (fieldName, value) => form.setValue(fieldName, value, {shouldDirty: true});

  return (
    <Card gap="lg">
      <Row gap="lg">
        <ProductImage
          product={{name, icon: name.trim() ? icon : (icon ?? ICONS_BY_LABEL.Box), color, photoPath}}
          height={64}
        />
        <TrailingLayout
          trailing={
            photoPath && (
              <TextButton label="Remove photo" color="danger" onPress={() => setValue('photoPath', null)} />
            )
          }>
          <Text variant="strong">Picture</Text>
          <Text variant="caption">Shown in the point of sale.</Text>
        </TrailingLayout>
      </Row>
      <PhotoUploadControls upload={photoUpload} hasPhoto={photoPath !== null} />
      {!photoPath && (
        <>
          <Field label="Color">
            <Row canWrap role="radiogroup" aria-label="Color">
              {Object.entries(TONES_BY_TILE_COLOR).map(([value, tone]) => (
                <Swatch
                  key={value}
                  label={value}
                  isSelected={value === color}
                  onPress={() => setValue('color', value)}>
                  <View style={[styles.colorSample, {backgroundColor: colors[tone]}]} />
                </Swatch>
              ))}
            </Row>
          </Field>
          <Field label="Icon">
            <Row canWrap role="radiogroup" aria-label="Icon">
              {Object.entries(ICONS_BY_LABEL).map(([label, value]) => (
                <Swatch
                  key={label}
                  label={label}
                  isSelected={value === icon}
                  onPress={() => setValue('icon', value)}>
                  <Icon
                    name={value ?? 'format-letter-case'}
                    color={value === icon ? 'primary' : 'textMuted'}
                  />
                </Swatch>
              ))}
            </Row>
          </Field>
        </>
      )}
    </Card>
  );
}

const useStyles = createStyles(({colors}) => ({
  swatch: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
  },
  selectedSwatch: {borderWidth: 2, borderColor: colors.primary, backgroundColor: colors.primaryTint},
  colorSample: {width: 26, height: 26, borderRadius: 13},
}));
