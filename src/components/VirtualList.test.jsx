import {act, render, screen} from '@testing-library/react-native';

import {Text} from './Text';
import {VirtualList} from './VirtualList';

function NameList({names}) {
  return (
    <VirtualList data={names} renderItem={({item}) => <Text>{item}</Text>} keyExtractor={name => name} />
  );
}

function findLayoutHandler(element) {
  return element.props.onLayout ?? findLayoutHandler(element.parent);
}

test('a layout event that arrives after the list has shrunk does not throw', () => {
  render(<NameList names={['Assam', 'Sencha']} />);
  const handleLayout = findLayoutHandler(screen.getByText('Sencha'));

  screen.rerender(<NameList names={['Sencha']} />);

  expect(() => act(() => handleLayout({nativeEvent: {layout: {width: 400, height: 100}}}))).not.toThrow();
});
