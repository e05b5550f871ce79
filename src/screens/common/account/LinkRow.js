import { useNavigation } from '@react-navigation/native';

import ListRow from '../../../components/ListRow';

/** A row that opens the route named `to`. */
const LinkRow = ({ to, params, ...rowProps }) => {
  const navigation = useNavigation();

  return (
    <ListRow onPress={() => navigation.navigate(to, params)} {...rowProps} />
  );
};

export default LinkRow;
