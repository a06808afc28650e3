import { useServices } from '@/hooks/useServices';

import { Touchable, type TouchableProps } from './Touchable';

export interface SelectableProps extends TouchableProps {
  role: 'radio' | 'checkbox' | 'switch';
  isSelected: boolean;
}

/** An unstyled control with a checked state and the selection haptic. */
export function Selectable({ isSelected, onPress, ...touchableProps }: SelectableProps) {
  const { haptics } = useServices();

  function handlePress() {
    haptics.playSelection();
    onPress();
  }

  return <Touchable {...touchableProps} aria-checked={isSelected} onPress={handlePress} />;
}
