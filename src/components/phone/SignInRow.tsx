import { useNavigation } from '@react-navigation/native';
import { ListRow } from '../common/ListRow';

export const SignInRow = () => {
  const navigation = useNavigation();
  return (
    <ListRow
      icon="hospital-building"
      title="Sign in"
      subtitle="Get your unit’s shared numbers"
      onPress={() => navigation.navigate('SignIn')}
    />
  );
};
