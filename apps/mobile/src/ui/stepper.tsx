import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';
import { createStyles } from './theme';
import { radii } from './tokens';
import { Touchable, type ControlProps } from './touchable';

interface StepperProps extends ControlProps {
  /** The buttons are named "Decrease <label>" and "Increase <label>". */
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
  formatValue?: (value: number) => string;
}

export function Stepper({
  label,
  value,
  min,
  max,
  onChange,
  formatValue = String,
  disabled,
  requiresNetwork,
  testID,
}: StepperProps): ReactNode {
  const styles = useStyles();
  return (
    <View testID={testID} style={styles.stepper}>
      <Touchable
        aria-label={`Decrease ${label}`}
        disabled={disabled || value <= min}
        requiresNetwork={requiresNetwork}
        onPress={() => onChange(value - 1)}
        style={styles.button}
      >
        <Icon icon={Minus} color="text" />
      </Touchable>
      <Text aria-live="polite" variant="base" weight="medium" align="center" style={styles.value}>
        {formatValue(value)}
      </Text>
      <Touchable
        aria-label={`Increase ${label}`}
        disabled={disabled || value >= max}
        requiresNetwork={requiresNetwork}
        onPress={() => onChange(value + 1)}
        style={styles.button}
      >
        <Icon icon={Plus} color="text" />
      </Touchable>
    </View>
  );
}

const useStyles = createStyles(({ colors, sizes }) => ({
  stepper: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
  },
  button: {
    width: sizes.control,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  value: { minWidth: 56 },
}));
