import {sayList, sayText} from '../script';
import type {Cue} from '../script';
import type {Side} from '../figure/pose';

// Yoga nidra keeps the same order in every session, so that it becomes familiar.

export function createSideRotation(side: Side, pauseSec: number): Cue[] {
  return [
    sayText(`Bring your attention to your ${side} hand.`, pauseSec),
    ...sayList(
      `The ${side} thumb. First finger. Middle finger. Ring finger. Little finger. The palm of the hand. The back of the hand. The wrist. The forearm. The elbow. The upper arm. The ${side} shoulder. The side of the ribs. The waist. The ${side} hip. The thigh. The knee. The lower leg. The ankle. The heel. The sole of the foot. All five toes.`,
      pauseSec,
    ),
    sayText(`The whole ${side} side of the body.`, pauseSec * 3),
  ];
}

export function createBackRotation(pauseSec: number): Cue[] {
  return [
    ...sayList(
      'Now the back of the body. The back of the pelvis. The lower back. The middle of the back. The right shoulder blade. The left shoulder blade. The back of the neck. The back of the head.',
      pauseSec,
    ),
    sayText('The whole length of the spine.', pauseSec * 3),
  ];
}

export function createFrontRotation(pauseSec: number): Cue[] {
  return [
    ...sayList(
      'The top of the head. The forehead. The right eye. The left eye. The right cheek. The left cheek. The tip of the nose. The lips. The tongue. The jaw. The throat. The middle of the chest. The belly.',
      pauseSec,
    ),
    sayText('The whole front of the body.', pauseSec * 3),
  ];
}
