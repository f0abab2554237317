import Activity from 'lucide-react-native/icons/activity';
import Hand from 'lucide-react-native/icons/hand';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Phone from 'lucide-react-native/icons/phone';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import {
  ArticleScreen,
  type ArticleSection,
} from '../../../components/layout/ArticleScreen';

// Ordered by urgency, since the reader may be frightened.
const SECTIONS: ArticleSection[] = [
  {
    icon: Phone,
    heading: 'Get urgent help',
    paragraphs: [
      'Call your local emergency number (such as 112, 911, 999 or 000) for any of these. With no signal, still try, and ask someone nearby to help.',
      'Chest pain, pressure or tightness, or pain that spreads to your arm, jaw or back.',
      'Signs of a stroke, even if they pass: a drooping face, a weak or numb arm or leg, slurred speech, a sudden loss of sight or balance, or a sudden, severe headache.',
      'Struggling to breathe, blue or grey lips, or fainting.',
      "Panic can feel like some of these. If you aren't sure, call.",
    ],
  },
  {
    icon: HeartHandshake,
    heading: 'If you might harm yourself',
    paragraphs: [
      'If you have thoughts of harming yourself or ending your life, talk to someone now: a crisis line where you live, a doctor, or a person you trust.',
      'If you have hurt yourself or feel you might, call your local emergency number, and try to be with other people. You deserve help.',
    ],
  },
  {
    icon: Activity,
    heading: "Back or neck pain that can't wait",
    paragraphs: [
      'Get emergency care if it comes with numbness around your genitals or buttocks, trouble passing urine, loss of bladder or bowel control, or new weakness or numbness in your legs or arms. Do the same if it began with a bad fall or an accident.',
      'Speak to a doctor today if it comes with a fever or unexplained weight loss, is severe at night, is quickly getting worse, or you have had cancer.',
    ],
  },
  {
    icon: Hand,
    heading: 'When to stop',
    paragraphs: [
      'Stop moving if pain turns sharp, grows or starts to spread, or if you notice tingling or numbness. You never need to push through.',
      'Stop a breathing or relaxation practice if you feel dizzy, short of breath or more anxious. Open your eyes, and let your breath go back to its own pace.',
      "Don't practise while driving, using machinery or in water.",
    ],
  },
  {
    icon: Stethoscope,
    heading: 'When to ask first',
    paragraphs: [
      'Check with a doctor or physiotherapist if you are pregnant, have had a recent injury or operation, or live with a heart or lung condition, high blood pressure, epilepsy, glaucoma or osteoporosis. Until then, skip the breath holds.',
      "These practices may help you feel better, but they don't replace medical care. See a doctor if pain or anxiety lasts, or gets in the way of your day.",
    ],
  },
];

export function Safety() {
  return <ArticleScreen title="Practising safely" sections={SECTIONS} />;
}
