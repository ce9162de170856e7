import {act, fireEvent, render, screen} from '@testing-library/react-native';

import {CardList} from './CardList';
import {Text} from './Text';
import {usePagedQuery} from '../services/api/usePagedQuery';
import {createQueryClient} from '../services/queryClient';
import {createQueryWrapper} from '../testing/queryWrapper';

const PAGE_SIZE = 50;
const RESPONSE_DELAY_MS = 1000;

beforeEach(() => jest.useFakeTimers());

afterEach(() => jest.clearAllTimers());

function PagedList({listItems}) {
  const query = usePagedQuery(['items'], listItems, {});
  return <CardList items={query.data ?? []} renderRow={item => <Text>{item.id}</Text>} pagedQuery={query} />;
}

test('reaching the end during a refetch loads the next page without canceling the refetch', async () => {
  let revision = 'old';
  function listItems(_http, {cursor}) {
    const items = Array.from({length: PAGE_SIZE}, (_, index) => ({
      id: `${revision} ${(cursor ?? 0) + index}`,
    }));
    const page = {items, nextCursor: cursor === null ? PAGE_SIZE : null};
    return new Promise(resolve => setTimeout(resolve, RESPONSE_DELAY_MS, page));
  }
  const queryClient = createQueryClient();
  render(<PagedList listItems={listItems} />, {wrapper: createQueryWrapper(null, queryClient)});
  await act(() => jest.advanceTimersByTimeAsync(2 * RESPONSE_DELAY_MS));
  revision = 'new';
  queryClient.invalidateQueries();
  await act(() => jest.advanceTimersByTimeAsync(1));

  fireEvent(screen.getByText('old 0'), 'endReached');
  await act(() => jest.advanceTimersByTimeAsync(3 * RESPONSE_DELAY_MS));

  const {pages} = queryClient.getQueryData(['items', {}]);
  expect(pages.map(page => page.items[0].id)).toEqual(['new 0', 'new 50']);
});
