import {render, screen} from '@testing-library/react-native';

import {QueryFallback} from './QueryFallback';
import {ApiError} from '../services/api/ApiError';

function renderFailure(errorFields) {
  render(<QueryFallback query={{error: new ApiError({message: 'Server text', ...errorFields})}} />);
}

test.each([
  ['an unknown id', {status: 404}],
  ['a malformed id', {status: 422, fields: {payable_id: 'This value is not valid.'}}],
])('%s is explained without Retry', (_description, errorFields) => {
  renderFailure(errorFields);

  expect(screen.getByText(/^It may have been deleted/)).toBeOnTheScreen();
  expect(screen.queryByText('Retry')).not.toBeOnTheScreen();
});

test('a server failure shows its message with Retry', () => {
  renderFailure({status: 500});

  expect(screen.getByText('Server text')).toBeOnTheScreen();
  expect(screen.getByText('Retry')).toBeOnTheScreen();
});
