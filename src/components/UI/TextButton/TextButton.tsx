import {AppText} from '../AppText';
import {Touchable, type TouchableProps} from '../Touchable';
import {styles} from './styles';

interface TextButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: 'body' | 'secondary';
  isCentered?: boolean;
}

export function TextButton({
  label,
  variant = 'body',
  isCentered,
  style,
  ...touchableProps
}: TextButtonProps) {
  return (
    <Touchable
      {...touchableProps}
      style={[styles.button, isCentered && styles.centered, style]}>
      <AppText variant={variant} isCentered={isCentered} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}
