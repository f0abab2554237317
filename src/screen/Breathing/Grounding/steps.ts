import Ear from 'lucide-react-native/icons/ear';
import Eye from 'lucide-react-native/icons/eye';
import Footprints from 'lucide-react-native/icons/footprints';
import Hand from 'lucide-react-native/icons/hand';
import MapPin from 'lucide-react-native/icons/map-pin';

/** Each step directs attention outwards, since watching the breath can add to panic. */
export const GROUNDING_STEPS = [
  {
    icon: Footprints,
    title: 'Feel the ground',
    instruction:
      'Keep your eyes open, and notice the floor or seat holding you up. Your breath can look after itself.',
  },
  {
    icon: Eye,
    title: 'Find five things you can see',
    instruction:
      'Look slowly around you. Name each one to yourself, with its colour.',
  },
  {
    icon: Hand,
    title: 'Touch four things near you',
    instruction:
      'A sleeve, a seat, the edge of this phone. Is each one warm or cool, rough or smooth?',
  },
  {
    icon: Ear,
    title: 'Listen for three sounds',
    instruction: 'Start with the nearest, then find one further away.',
  },
  {
    icon: MapPin,
    title: 'Say where you are',
    instruction:
      'Name the place and the day, aloud or in your head. Stay as long as you like. It may help to tell someone how you feel.',
  },
] as const;
