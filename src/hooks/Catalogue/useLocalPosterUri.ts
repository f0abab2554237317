import {useServices} from '../../context/ServicesContext';
import {getDownloadFileNames} from '../../domain/download';
import {useAppSelector} from '../../redux/hooks';
import {selectDownload} from '../../redux/selectors/downloads';

export function useLocalPosterUri(sessionId: string): string | undefined {
  const {files} = useServices();
  const download = useAppSelector(state => selectDownload(state, sessionId));
  return download?.hasPoster
    ? files.getUri(getDownloadFileNames(download).poster)
    : undefined;
}
