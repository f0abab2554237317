import {AppText} from '../../UI/AppText';
import {Button} from '../../UI/Button';
import {Sheet, type SheetProps} from '../Sheet';

interface ConfirmSheetProps extends Omit<SheetProps, 'children'> {
  description: string;
  confirmLabel: string;
  cancelLabel: string;
  isBusy?: boolean;
  onConfirm(): void;
}

export function ConfirmSheet({
  description,
  confirmLabel,
  cancelLabel,
  isBusy,
  onConfirm,
  ...sheetProps
}: ConfirmSheetProps) {
  return (
    <Sheet {...sheetProps}>
      <AppText color="textSecondary">{description}</AppText>
      <Button
        label={confirmLabel}
        isBusy={isBusy}
        onPress={() => onConfirm()}
      />
      <Button
        label={cancelLabel}
        variant="outline"
        onPress={sheetProps.onClose}
      />
    </Sheet>
  );
}
