import Database from 'lucide-react-native/icons/database';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UserX from 'lucide-react-native/icons/user-x';
import {
  ArticleScreen,
  type ArticleSection,
} from '../../../components/layout/ArticleScreen';

const SECTIONS: ArticleSection[] = [
  {
    icon: Database,
    heading: 'What we keep',
    paragraphs: [
      'Your name, email and time zone, your answers to the welcome questions, the sessions you complete, and your reminder choices.',
      "They are stored for us on Google's Firebase, and always travel encrypted.",
    ],
  },
  {
    icon: ShieldCheck,
    heading: 'Your health answers',
    paragraphs: [
      'We use them to suggest practices, and to point out the parts that load a sore area.',
      'They are never shared with third parties, and never appear in a notification or a phone backup. There is no advertising or tracking in this app.',
    ],
  },
  {
    icon: Smartphone,
    heading: 'On this phone',
    paragraphs: [
      'The app keeps a copy of your answers, history and downloads, so that it works without a signal.',
      "Signing out removes them. A practice that hasn't reached us yet waits here until you sign in again.",
    ],
  },
  {
    icon: UserX,
    heading: 'Leaving',
    paragraphs: [
      'You can delete your account from your profile at any time. That permanently removes everything above.',
    ],
  },
];

export function PrivacyNotice() {
  return <ArticleScreen title="Privacy" sections={SECTIONS} />;
}
