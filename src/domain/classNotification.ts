import type {LiveClass} from './liveClass';

/** The payload of a push, and the content of the device's alarm for the same class. */
export interface ClassNotification {
  /** Shared by a class's push and alarm, so that the later one replaces the earlier. */
  id: string;
  kind: 'reminder' | 'cancellation';
  liveClassId: string;
  title: string;
  body: string;
}

export function createReminderNotification(
  liveClass: LiveClass,
): ClassNotification {
  return {
    id: `class-reminder-${liveClass.id}`,
    kind: 'reminder',
    liveClassId: liveClass.id,
    title: 'Class starts soon',
    body: liveClass.title,
  };
}

export function createCancellationNotification(
  liveClass: LiveClass,
): ClassNotification {
  return {
    id: `class-cancellation-${liveClass.id}`,
    kind: 'cancellation',
    liveClassId: liveClass.id,
    title: 'Class cancelled',
    body: liveClass.title,
  };
}
