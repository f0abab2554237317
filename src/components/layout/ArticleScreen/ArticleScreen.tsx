import type {LucideIcon} from 'lucide-react-native';
import {View} from 'react-native';
import {AppText} from '../../UI/AppText';
import {Card} from '../../UI/Card';
import {Icon} from '../../UI/Icon';
import {Screen} from '../Screen';
import {ScreenBody} from '../ScreenBody';
import {ScreenHeader} from '../ScreenHeader';
import {styles} from './styles';

export interface ArticleSection {
  icon: LucideIcon;
  heading: string;
  paragraphs: string[];
}

export function ArticleScreen({
  title,
  sections,
}: {
  title: string;
  sections: readonly ArticleSection[];
}) {
  return (
    <Screen>
      <ScreenHeader title={title} />
      <ScreenBody isFocusable>
        {sections.map(({icon, heading, paragraphs}) => (
          <Card key={heading} style={styles.section}>
            <View style={styles.headingRow}>
              <Icon source={icon} color="accent" />
              <AppText role="heading" variant="heading">
                {heading}
              </AppText>
            </View>
            {paragraphs.map(paragraph => (
              <AppText key={paragraph} color="textSecondary">
                {paragraph}
              </AppText>
            ))}
          </Card>
        ))}
      </ScreenBody>
    </Screen>
  );
}
