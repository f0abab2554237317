import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useState} from 'react';
import {sizes} from '../../../../theme/tokens';
import {OptionSheet, type OptionSheetProps} from '../../../Modals/OptionSheet';
import {AppText} from '../../../UI/AppText';
import {Icon} from '../../../UI/Icon';
import {Touchable} from '../../../UI/Touchable';
import {styles} from './styles';

export function FilterMenu<Value extends string>(
  sheetProps: Omit<OptionSheetProps<Value>, 'isOpen' | 'onClose'>,
) {
  const [isOpen, setIsOpen] = useState(false);
  const {title, labels, selectedValue} = sheetProps;
  const color = selectedValue === 'any' ? 'textSecondary' : 'accent';
  return (
    <>
      <Touchable
        aria-label={`${title}: ${labels[selectedValue]}`}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(true)}
        style={styles.button}>
        <AppText variant="secondary" color={color}>
          {labels[selectedValue]}
        </AppText>
        <Icon source={ChevronDown} size={sizes.iconSmall} color={color} />
      </Touchable>
      <OptionSheet
        {...sheetProps}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
