import {useNavigation} from '@react-navigation/native';

import {HeaderButton, TabHeader, Text} from '../../components';
import {useMembership} from '../../hooks/useWorkspace';
import {ConnectionBanner} from '../common/ConnectionBanner';

/** `reportParams` describe what is on screen, for the Export button. */
export function FinanceHeader({eyebrow, segments, reportParams, children}) {
  const navigation = useNavigation();
  const {company} = useMembership();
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
        <HeaderButton
          icon="export-variant"
          label="Export"
          onPress={() => navigation.navigate('Reports', reportParams)}
        />
        {children}
      </TabHeader>
      <ConnectionBanner />
    </>
  );
}
