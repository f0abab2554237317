import Check from 'lucide-react-native/icons/check';
import Download from 'lucide-react-native/icons/download';
import Square from 'lucide-react-native/icons/square';
import {useState} from 'react';
import {formatBytes} from '../../../../domain/quantity';
import type {ListedSession} from '../../../../domain/session';
import {useDownload} from '../../../../hooks/Downloads/useDownload';
import type {GradientName} from '../../../../theme/tokens';
import {ConfirmSheet} from '../../../Modals/ConfirmSheet';
import {IconButton} from '../../../UI/IconButton';
import {ProgressRing} from './ProgressRing';

interface DownloadButtonProps {
  session: ListedSession;
  sheetGradient?: GradientName;
}

/** Starts, cancels or removes the session's download, whichever applies. */
export function DownloadButton({session, sheetGradient}: DownloadButtonProps) {
  const {status, percent, startDownload, removeDownload} = useDownload(session);
  const [isConfirming, setIsConfirming] = useState(false);
  const isPending =
    status === 'queued' ||
    status === 'waiting-for-wifi' ||
    status === 'downloading';

  function confirmRemoval() {
    setIsConfirming(false);
    removeDownload();
  }

  return (
    <>
      {status === 'done' && (
        <IconButton
          icon={Check}
          label="Remove download"
          onPress={() => setIsConfirming(true)}
        />
      )}
      {isPending && (
        <IconButton
          icon={Square}
          label="Cancel download"
          onPress={removeDownload}>
          <ProgressRing percent={percent} />
        </IconButton>
      )}
      {status !== 'done' && !isPending && (
        <IconButton
          icon={Download}
          label={
            session.mediaBytes
              ? `Download, ${formatBytes(session.mediaBytes)}`
              : 'Download'
          }
          onPress={startDownload}
        />
      )}
      <ConfirmSheet
        title="Remove this download?"
        description="You can still play it when you're online."
        confirmLabel="Remove"
        cancelLabel="Keep it"
        gradient={sheetGradient}
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        onConfirm={confirmRemoval}
      />
    </>
  );
}
