import {useState} from 'react';
import {Image, StyleSheet, View} from 'react-native';

import {Icon, IconTile, PhotoViewer, Row, Stack, Touchable} from '../../components';
import {createStyles, radii, spacing} from '../../theme';

const TEXT_LINE_WIDTHS = ['80%', '100%', '55%'];

/** The ID photo at `uri`, which opens to zoom. Without one, a drawing of an ID card above `children`. */
export function IdPhotoFrame({uri, children}) {
  const styles = useStyles();
  const [isZoomed, setIsZoomed] = useState(false);
  if (!uri) {
    return (
      <Stack gap="lg" align="center" justify="center" style={styles.frame}>
        <Row aria-hidden gap="lg" style={styles.card}>
          <IconTile icon="account" tone="indigo" size={60} />
          <Stack flex={1} gap="sm">
            {TEXT_LINE_WIDTHS.map(width => (
              <View key={width} style={[styles.textLine, {width}]} />
            ))}
          </Stack>
        </Row>
        {children}
      </Stack>
    );
  }
  return (
    <>
      <Touchable aria-label="Enlarge ID photo" onPress={() => setIsZoomed(true)} style={styles.frame}>
        <Image source={{uri}} resizeMode="contain" style={StyleSheet.absoluteFill} />
        <View style={styles.zoomHint}>
          <Icon name="magnify-plus-outline" color="heading" />
        </View>
      </Touchable>
      {isZoomed && <PhotoViewer uri={uri} label="ID photo" onClose={() => setIsZoomed(false)} />}
    </>
  );
}

const useStyles = createStyles(({colors, shadows}) => ({
  frame: {
    minHeight: 220,
    padding: spacing.lg,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.indigoTint,
  },
  card: {
    width: 220,
    padding: 18,
    borderRadius: radii.field,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
  textLine: {height: 8, borderRadius: radii.pill, backgroundColor: colors.border},
  zoomHint: {
    position: 'absolute',
    right: spacing.md,
    bottom: spacing.md,
    padding: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
}));
