import {useNavigation} from '@react-navigation/native';

import {Button, IconButton, TabHeader, Text} from '../../components';
import {useMembership} from '../../hooks/useWorkspace';
import {useLayout} from '../../theme';
import {ConnectionBanner} from '../common/ConnectionBanner';

/** `reportParams` describe what is on screen, for the Export button. */
export function FinanceHeader({eyebrow, segments, reportParams, children}) {
  const navigation = useNavigation();
  const {company} = useMembership();
  const exportProps = {
    icon: 'export-variant',
    label: 'Export',
    onPress: () => navigation.navigate('Reports', reportParams),
  };
  return (
    <>
      <TabHeader
        title="Finance"
        eyebrow={
          eyebrow ?? (
            <Text variant="caption" numberOfLines={1}>
              {company.name}
            </Text>
          )
        }
        segments={segments}>
        {useLayout().isDesktop ? (
          <Button isSmall variant="secondary" {...exportProps} />
        ) : (
          <IconButton {...exportProps} />
        )}
        {children}
      </TabHeader>
      <ConnectionBanner />
    </>
  );
}
