import {ScrollView, StyleSheet} from 'react-native';

import {spacing, useLayout} from '../theme';
import {Row, Stack} from './Layout';
import {Screen} from './Screen';

/**
 * A screen of one record and its long list. On the desktop, `summary` has its own column. Elsewhere it
 * is passed to `renderList(inlineSummary)`, to be shown in the list's header. `listFlex` widens a table.
 */
export function SummaryBesideList({header, summary, renderList, listFlex = 1}) {
  const {isDesktop} = useLayout();
  return (
    <Screen hasOwnList isNarrow={!isDesktop} header={header}>
      <Row flex={1} align="stretch">
        {isDesktop && (
          <Stack flex={1}>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.summaryColumn}>
              {summary}
            </ScrollView>
          </Stack>
        )}
        <Stack flex={listFlex}>{renderList(isDesktop ? null : summary)}</Stack>
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summaryColumn: {gap: spacing.lg, paddingLeft: spacing.xl, paddingBottom: spacing.xl},
});
