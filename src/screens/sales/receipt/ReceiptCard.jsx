import Svg, {Line} from 'react-native-svg';

import {Card, Row, Stack, Text} from '../../../components';
import {useMembership} from '../../../hooks/useWorkspace';
import {useTheme} from '../../../theme';
import {buildReceipt} from '../../../utils/receipt';

const ROW_VARIANTS = {
  normal: {label: 'body', value: 'strong'},
  minor: {label: 'caption', value: 'caption'},
  total: {label: 'heading', value: 'heading'},
};

function DashedDivider() {
  const {colors} = useTheme();
  return (
    <Svg width="100%" height={2} aria-hidden>
      <Line x1="0" x2="100%" y1={1} y2={1} stroke={colors.fieldBorder} strokeDasharray="4 4" />
    </Svg>
  );
}

function ReceiptRow({label, value, emphasis = 'normal'}) {
  return (
    <Row gap="md" align="flex-start" accessible role="listitem" aria-label={`${label}: ${value}`}>
      <Stack flex={1}>
        <Text variant={ROW_VARIANTS[emphasis].label}>{label}</Text>
      </Stack>
      <Text variant={ROW_VARIANTS[emphasis].value} isTabular>
        {value}
      </Text>
    </Row>
  );
}

export function ReceiptCard({sale}) {
  const {title, headerLines, sections} = buildReceipt(sale, useMembership().company);
  return (
    <>
      <Card gap="md">
        <Stack>
          <Text variant="heading" align="center">
            {title}
          </Text>
          {headerLines.map(line => (
            <Text key={line} variant="caption" align="center" selectable>
              {line}
            </Text>
          ))}
        </Stack>
        {sections.map((rows, sectionIndex) => (
          <Stack key={sectionIndex} gap="md" role="list">
            <DashedDivider />
            {rows.map((row, rowIndex) => (
              <ReceiptRow key={rowIndex} {...row} />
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
