import HardDrive from 'lucide-react-native/icons/hard-drive';
import {useState} from 'react';
import {formatBytes} from '../../../../domain/quantity';
import {useAppDispatch, useAppSelector} from '../../../../redux/hooks';
import {
  selectDownloadedBytes,
  selectHasDownloads,
} from '../../../../redux/selectors/downloads';
import {
  allDownloadsRemoved,
  mobileDataAllowed,
} from '../../../../redux/slice/downloadsSlice';
import {ConfirmSheet} from '../../../Modals/ConfirmSheet';
import {IconLabel} from '../../../UI/IconLabel';
import {SwitchRow} from '../../../UI/SwitchRow';
import {TextButton} from '../../../UI/TextButton';
import {SettingsCard} from '../SettingsCard';

export function DownloadSettings() {
  const dispatch = useAppDispatch();
  const isMobileDataAllowed = useAppSelector(
    state => state.downloads.isMobileDataAllowed,
  );
  const downloadedBytes = useAppSelector(selectDownloadedBytes);
  const hasDownloads = useAppSelector(selectHasDownloads);
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmRemoval() {
    setIsConfirming(false);
    dispatch(allDownloadsRemoved());
  }

  return (
    <SettingsCard title="Downloads">
      <SwitchRow
        label="Allow mobile data"
        description="When this is off, downloads wait for Wi-Fi."
        isOn={isMobileDataAllowed}
        onChange={isAllowed => dispatch(mobileDataAllowed(isAllowed))}
      />
      <IconLabel
        icon={HardDrive}
        label={`Storage used: ${formatBytes(downloadedBytes)}`}
      />
      {hasDownloads && (
        <TextButton
          label="Remove all downloads"
          onPress={() => setIsConfirming(true)}
        />
      )}
      <ConfirmSheet
        title="Remove all downloads?"
        description="You can still play every session when you're online."
        confirmLabel="Remove all"
        cancelLabel="Keep them"
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        onConfirm={confirmRemoval}
      />
    </SettingsCard>
  );
}
