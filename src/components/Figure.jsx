import {useState} from 'react';
import {useWindowDimensions, View} from 'react-native';

import {maxFontScales, typography} from '../theme';
import {Text} from './Text';

// Upper bounds for Inter Bold, in ems. The first pattern that matches applies.
const CHARACTER_WIDTHS = [
  {pattern: /[\s.,:’]/, width: 0.34},
  {pattern: /[MWmw%₩]/, width: 1.04},
  {pattern: /[A-Z]/, width: 0.78},
  {pattern: /./, width: 0.68},
];

function estimateWidthInEms(text) {
  return [...text].reduce(
    (sum, character) => sum + CHARACTER_WIDTHS.find(({pattern}) => pattern.test(character)).width,
    0,
  );
}

/** A number that follows the font scale, but shrinks to fit its width instead of wrapping or being cut off. */
export function Figure({children, variant = 'display', ...textProps}) {
  const [width, setWidth] = useState(0);
  const {fontScale} = useWindowDimensions();
  const {fontSize, lineHeight} = typography[variant];
  const scale = Math.min(fontScale, maxFontScales[variant] ?? Infinity);
  const fittingSize = width > 0 ? width / estimateWidthInEms(children) : Infinity;
  return (
    <View style={{alignSelf: 'stretch'}} onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      <Text
        variant={variant}
        allowFontScaling={false}
        style={{fontSize: Math.min(fontSize * scale, fittingSize), lineHeight: lineHeight * scale}}
        {...textProps}>
        {children}
      </Text>
    </View>
  );
}
