import {StyleSheet} from 'react-native';

import {Logo} from '../../assets/Logo';
import {GradientCard, Icon, IconButton, Row, Screen, Stack, Text} from '../../components';
import {radii, spacing, useLayout, useTheme} from '../../theme';

const HIGHLIGHTS = [
  {icon: 'cart-outline', title: 'Sell in seconds', text: 'Tap or scan, even when the internet is down.'},
  {
    icon: 'archive-outline',
    title: 'Know your stock',
    text: 'Every sale, delivery and count, in every store.',
  },
  {icon: 'chart-bar', title: 'Watch the day live', text: 'The same numbers on your phone and your desk.'},
];

function BrandPanel() {
  const {colors} = useTheme();
  return (
    <GradientCard flex={1} align="center" justify="center" style={styles.brandPanel}>
      <Stack gap="xxl" style={styles.brandContent}>
        <Text variant="display" color="onFill">
          Run the whole shop from one place.
        </Text>
        {HIGHLIGHTS.map(({icon, title, text}) => (
          <Row key={title} gap="lg">
            <Stack style={[styles.highlightIcon, {backgroundColor: colors.onFillFaint}]}>
              <Icon name={icon} size={26} color="onFill" />
            </Stack>
            <Stack flex={1}>
              <Text variant="heading" color="onFill">
                {title}
              </Text>
              <Text color="onFill">{text}</Text>
            </Stack>
          </Row>
        ))}
      </Stack>
    </GradientCard>
  );
}

/** The frame of the screens before a company is open: the mark, a title and a short form. */
export function WelcomeFrame({title, subtitle, onBack, children}) {
  const {isDesktop, isPhone} = useLayout();
  return (
    <Row flex={1} align="stretch" role="main">
      {isDesktop && <BrandPanel />}
      <Screen>
        <Stack gap="lg" justify={isPhone ? 'flex-start' : 'center'} style={styles.form}>
          {onBack ? <IconButton icon="arrow-left" label="Back" onPress={onBack} /> : <Logo size={60} />}
          <Stack gap="xs" style={styles.titles}>
            <Text variant="display" role="heading">
              {title}
            </Text>
            <Text color="textMuted" style={styles.subtitle}>
              {subtitle}
            </Text>
          </Stack>
          {children}
        </Stack>
      </Screen>
    </Row>
  );
}

/** A question with its answer as a link, under a form. */
export function FormFootnote({question, children}) {
  return (
    <Row gap="sm" canWrap justify="center" style={styles.footnote}>
      <Text align="center" style={styles.question}>
        {question}
      </Text>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  brandPanel: {margin: spacing.lg},
  brandContent: {maxWidth: 420},
  highlightIcon: {padding: spacing.md, borderRadius: radii.button},
  form: {flexGrow: 1, width: '100%', maxWidth: 400, alignSelf: 'center', paddingTop: 48},
  titles: {marginVertical: spacing.sm},
  subtitle: {fontSize: 17, lineHeight: 24},
  footnote: {paddingVertical: spacing.lg},
  question: {maxWidth: '100%'},
});
