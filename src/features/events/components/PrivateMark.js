import { View } from 'react-native';
import { Icon } from '../../../components/Icon';

/** The lock beside a private event's name on its cover. */
export function PrivateMark({ size }) {
  return (
    <View accessible role="img" aria-label="Private">
      <Icon name="lock" size={size} color="onCover" />
    </View>
  );
}
