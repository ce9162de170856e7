import {useState} from 'react';
import {View} from 'react-native';

import {typography} from '../theme';
import {Text} from './Text';

// The average width of a character of an amount in Inter Bold, as a share of the font size.
const CHARACTER_WIDTH_RATIO = 0.6;

/** A large number that shrinks to fit its width instead of wrapping or being cut off. */
export function Figure({children, variant = 'display', ...textProps}) {
  const [width, setWidth] = useState(0);
  const fittingSize = width > 0 ? width / (children.length * CHARACTER_WIDTH_RATIO) : Infinity;
  return (
    <View style={{alignSelf: 'stretch'}} onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      <Text
        variant={variant}
        allowFontScaling={false}
        style={{fontSize: Math.min(typography[variant].fontSize, fittingSize)}}
        {...textProps}>
        {children}
      </Text>
    </View>
  );
}
