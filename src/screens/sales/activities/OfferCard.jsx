import {Image, StyleSheet, View} from 'react-native';

import {Card, Icon, Row, Stack, StatusBadge, Text, TrailingLayout} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';
import {usePhotoUri} from '../../../services/api/files';
import {createStyles, radii, spacing} from '../../../theme';
import {compareAmounts} from '../../../utils/money';
import {formatCount} from '../../../utils/text';

export function describeItems(items) {
  return items.map(({name, qty}) => (qty > 1 ? `${formatCount(qty)} × ${name}` : name)).join(', ');
}

function OfferPrice({price, listPrice}) {
  const {formatMoney} = useFormatters();
  return (
    <Stack align="flex-end">
      <Text variant="heading" isTabular>
        {formatMoney(price)}
      </Text>
      {listPrice && compareAmounts(price, listPrice) < 0 && (
        <Text
          variant="caption"
          isTabular
          aria-label={`instead of ${formatMoney(listPrice)}`}
          style={{textDecorationLine: 'line-through'}}>
          {formatMoney(listPrice)}
        </Text>
      )}
    </Stack>
  );
}

/** An activity as the customer sees it. `badge` lies on the cover, and `children` come last. */
export function OfferCard({offer, badge, isSummary = false, children}) {
  const styles = useStyles();
  const {title, description, coverPath, items, price, listPrice} = offer;
  const coverUri = usePhotoUri(coverPath, 'full').data;

  return (
    <Card style={[styles.card, isSummary && styles.stretchedCard]}>
      <View style={styles.cover}>
        <Icon name="image-outline" size={40} color="textMuted" />
        {coverUri && (
          <Image aria-hidden source={{uri: coverUri}} resizeMode="cover" style={StyleSheet.absoluteFill} />
        )}
        {badge && (
          <View style={styles.badge}>
            <StatusBadge {...badge} />
          </View>
        )}
      </View>
      <Stack gap="sm" justify="space-between" style={styles.body}>
        <Row>
          <TrailingLayout trailing={price && <OfferPrice price={price} listPrice={listPrice} />}>
            <Text
              variant="heading"
              color={title ? 'heading' : 'textMuted'}
              numberOfLines={isSummary ? 2 : undefined}>
              {title || 'Untitled activity'}
            </Text>
            <Text variant="caption" numberOfLines={isSummary ? 1 : undefined}>
              {describeItems(items) || 'No products yet'}
            </Text>
          </TrailingLayout>
        </Row>
        {!isSummary && description !== '' && <Text>{description}</Text>}
        {children}
      </Stack>
    </Card>
  );
}

const useStyles = createStyles(({colors}) => ({
  card: {padding: 6},
  stretchedCard: {flexGrow: 1},
  cover: {
    aspectRatio: 2.5,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.field,
    backgroundColor: colors.surfaceMuted,
  },
  badge: {position: 'absolute', top: spacing.sm, left: spacing.sm},
  body: {flexGrow: 1, padding: 10},
}));
