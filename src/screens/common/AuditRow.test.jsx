import {render, screen} from '@testing-library/react-native';

import {AuditRow} from './AuditRow';
import openApi from '../../../server/openapi.json';

function renderEntry(fields) {
  render(<AuditRow entry={{actorName: 'Sam Patel', personName: 'Ana Ruiz', ...fields}} time="9:00 AM" />);
}

test.each(openApi.components.schemas.AuditAction.enum)('the action %s has a sentence of its own', action => {
  renderEntry({action});

  expect(screen.getByText(/^Sam Patel /)).not.toHaveTextContent(/made a change|[{}]/);
});

test('an action of a newer server gets a general sentence', () => {
  renderEntry({action: 'unknown_action'});

  expect(screen.getByText('Sam Patel made a change')).toBeOnTheScreen();
});

test('a person’s own deletion request names them once', () => {
  renderEntry({
    action: 'deletion_requested',
    actorName: 'Former staff 7F3A',
    personName: 'Former staff 7F3A',
  });

  expect(screen.getByText('Former staff 7F3A asked for their data to be deleted')).toBeOnTheScreen();
});

test('an erased applicant has no name', () => {
  renderEntry({action: 'id_photo_revealed', personName: null});

  expect(screen.getByText('Sam Patel viewed the ID photo of an applicant')).toBeOnTheScreen();
});
