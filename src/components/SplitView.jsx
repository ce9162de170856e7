import {useLayout} from '../theme';
import {Row, Stack} from './Layout';

/** Two groups of sections: side by side on the desktop, and one after the other elsewhere. */
export function SplitView({start, end}) {
  const {isDesktop} = useLayout();
  const Container = isDesktop ? Row : Stack;
  const flex = isDesktop ? 1 : undefined;
  return (
    <Container gap={isDesktop ? 'xl' : 'lg'} align={isDesktop ? 'flex-start' : 'stretch'}>
      <Stack flex={flex} gap="lg">
        {start}
      </Stack>
      <Stack flex={flex} gap="lg">
        {end}
      </Stack>
    </Container>
  );
}
