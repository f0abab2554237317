import type {ComponentProps} from 'react';
import {SwitchRow} from '../../../UI/SwitchRow';

export function NotificationSwitch(
  switchProps: Pick<
    ComponentProps<typeof SwitchRow>,
    'isOn' | 'onChange' | 'disabled'
  >,
) {
  return (
    <SwitchRow
      {...switchProps}
      label="Live class reminders"
      description="A notification 15 minutes before a class. Never about missed days."
    />
  );
}
