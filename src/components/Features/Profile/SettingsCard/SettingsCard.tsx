import type {ReactNode} from 'react';
import {AppText} from '../../../UI/AppText';
import {Card} from '../../../UI/Card';
import {styles} from './styles';

export function SettingsCard({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}) {
  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="overline" color="accent">
        {title}
      </AppText>
      {children}
    </Card>
  );
}
