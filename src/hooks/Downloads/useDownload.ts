import type {ListedSession} from '../../domain/session';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {selectDownloadStatus} from '../../redux/selectors/downloads';
import {
  downloadRemoved,
  downloadRequested,
} from '../../redux/slice/downloadsSlice';

export function useDownload(session: ListedSession) {
  const dispatch = useAppDispatch();
  const status = useAppSelector(state =>
    selectDownloadStatus(state, session.id),
  );
  const percent = useAppSelector(state =>
    status === 'downloading' ? state.runtime.downloadPercent : 0,
  );
  return {
    status,
    percent,
    startDownload: () => dispatch(downloadRequested(session)),
    removeDownload: () => dispatch(downloadRemoved(session.id)),
  };
}
