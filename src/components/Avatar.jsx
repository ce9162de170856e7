import {StyleSheet, View} from 'react-native';

import {radii, useTint} from '../theme';
import {Text} from './Text';
import {getInitials} from '../utils/text';

const TONES = ['primary', 'teal', 'warning', 'rose', 'indigo', 'success'];

/** Return a tone that is always the same for the same `text`. */
export function selectTone(text) {
  return TONES[[...text].reduce((sum, character) => sum + character.codePointAt(0), 0) % TONES.length];
}

export function Avatar({name, size = 40}) {
  const tone = selectTone(name);
  return (
    <View aria-hidden style={[styles.avatar, {width: size, height: size, backgroundColor: useTint(tone)}]}>
      <Text variant="heading" color={tone} allowFontScaling={false} style={{fontSize: size * 0.35}}>
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill},
});
