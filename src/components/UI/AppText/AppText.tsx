import {Text, type TextProps} from 'react-native';
import {colors, type ColorName} from '../../../theme/tokens';
import {
  maxFontScales,
  typography,
  type TextVariant,
} from '../../../theme/typography';
import {styles} from './styles';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...textProps
}: AppTextProps) {
  return (
    <Text
      maxFontSizeMultiplier={maxFontScales[variant]}
      {...textProps}
      style={[
        styles.text,
        typography[variant],
        {color: colors[color]},
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}
