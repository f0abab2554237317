import {CATEGORY_LABELS} from '../../../../constants/labels';
import {usePlayerSession} from '../../../../hooks/Player/usePlayback';
import {useAppSelector} from '../../../../redux/hooks';
import {selectSession} from '../../../../redux/selectors/catalogue';
import type {GradientName} from '../../../../theme/tokens';
import {ScreenHeader} from '../../../layout/ScreenHeader';
import {DownloadButton} from '../../Downloads/DownloadButton';

interface PlayerHeaderProps {
  /** If false, the header names the category, because the title is shown below it. */
  hasSessionTitle: boolean;
  gradient: GradientName;
}

export function PlayerHeader({hasSessionTitle, gradient}: PlayerHeaderProps) {
  const {id, title, category} = usePlayerSession();
  // A download is of the catalogue's current version, and impossible once the session has left it.
  const listedSession = useAppSelector(state => selectSession(state, id));
  return (
    <ScreenHeader
      title={hasSessionTitle ? title : CATEGORY_LABELS[category].singular}
      leadingButton="close"
      trailing={
        listedSession && (
          <DownloadButton session={listedSession} sheetGradient={gradient} />
        )
      }
    />
  );
}
