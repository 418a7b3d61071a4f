import { TouchableRipple } from 'react-native-paper';

/** A pressable surface with the platform's press feedback, clipped to its own corners. */
export function Touchable({ role = 'button', children, ...pressableProps }) {
  return (
    <TouchableRipple borderless role={role} {...pressableProps}>
      <>{children}</>
    </TouchableRipple>
  );
}
