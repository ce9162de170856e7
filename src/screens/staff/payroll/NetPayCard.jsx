import {Figure, GradientCard, Text} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';

export function NetPayCard({title, net, detail}) {
  const {formatMoney} = useFormatters();
  return (
    <GradientCard>
      <Text variant="label" color="onFill">
        {title}
      </Text>
      <Figure color="onFill">{formatMoney(net)}</Figure>
      <Text variant="caption" color="onFill">
        {detail}
      </Text>
    </GradientCard>
  );
}
