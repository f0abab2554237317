import {AppText} from '../../UI/AppText';
import {styles} from './styles';

export function TabTitle({children}: {children: string}) {
  return (
    <AppText role="heading" variant="title" style={styles.title}>
      {children}
    </AppText>
  );
}
