import {screen} from '@testing-library/react-native';
import {Text, View} from 'react-native';

import {renderWithMountedQueries} from './mountedQueries';

function Total({revision}) {
  return (
    <View>
      <Text key={revision}>$14.00</Text>
    </View>
  );
}

beforeEach(() => {
  renderWithMountedQueries(<Total revision={1} />);
});

test('findBy resolves to the replacement of an element that remounts after the match', async () => {
  const pendingMatch = screen.findByText('$14.00');

  screen.rerender(<Total revision={2} />);

  expect(await pendingMatch).toBeOnTheScreen();
});

test('findAllBy resolves to the replacements too', async () => {
  const pendingMatches = screen.findAllByText('$14.00');

  screen.rerender(<Total revision={2} />);

  expect((await pendingMatches)[0]).toBeOnTheScreen();
});
