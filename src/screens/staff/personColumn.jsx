import {Avatar, Text} from '../../components';

/** The first column of a table whose items have an `employeeName`. */
export const PERSON_COLUMN = {
  title: 'Person',
  flex: 2,
  renderCell: ({employeeName}) => (
    <>
      <Avatar name={employeeName} size={32} />
      <Text variant="strong" numberOfLines={1}>
        {employeeName}
      </Text>
    </>
  ),
};
