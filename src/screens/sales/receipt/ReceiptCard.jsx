import Svg, {Line} from 'react-native-svg';

import {useReceipt} from './useReceipt';
import {Card, Stack, Text} from '../../../components';
import {useTheme} from '../../../theme';
import {LabeledAmount} from '../LabeledAmount';

function DashedDivider() {
  const {colors} = useTheme();
  return (
    <Svg width="100%" height={2} aria-hidden>
      <Line x1="0" x2="100%" y1={1} y2={1} stroke={colors.fieldBorder} strokeDasharray="4 4" />
    </Svg>
  );
}

export function ReceiptCard({sale}) {
  const {title, headerLines, sections} = useReceipt(sale);
  return (
    <>
      <Card gap="md">
        <Stack>
          <Text variant="heading" align="center">
            {title}
          </Text>
          {headerLines.map((line, index) => (
            <Text key={index} variant="caption" align="center" selectable>
              {line}
            </Text>
          ))}
        </Stack>
        {sections.map((rows, sectionIndex) => (
          <Stack key={sectionIndex} gap="md" role="list">
            <DashedDivider />
            {rows.map((row, rowIndex) => (
              <LabeledAmount
                key={rowIndex}
                {...row}
                accessible
                role="listitem"
                aria-label={`${row.label}: ${row.value}`}
              />
            ))}
          </Stack>
        ))}
      </Card>
      {sale.status === 'pending' && (
        <Text variant="caption" align="center">
          Saved on this device. It will sync by itself.
        </Text>
      )}
    </>
  );
}
