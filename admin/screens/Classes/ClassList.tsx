import {groupClasses} from '../../../src/domain/classSchedule';
import type {LiveClass} from '../../../src/domain/liveClass';
import {Notice} from '../../components/Notice';
import {QueryResult} from '../../components/QueryResult';
import {Screen} from '../../components/Screen';
import {useClasses} from '../../hooks/useServerData';
import {ClassRow} from './ClassRow';
import {TIME_ZONE_LABEL} from './timeZone';

function ClassSection({title, classes}: {title: string; classes: LiveClass[]}) {
  return (
    classes.length > 0 && (
      <section className="stack">
        <h2>{title}</h2>
        <ul className="stack">
          {classes.map(liveClass => (
            <ClassRow key={liveClass.id} liveClass={liveClass} />
          ))}
        </ul>
      </section>
    )
  );
}

function Schedule({classes}: {classes: LiveClass[]}) {
  const {upcoming, past} = groupClasses(classes, Date.now());
  return (
    <>
      {upcoming.length === 0 && (
        <Notice
          title="No classes coming up"
          description="Choose New class to schedule one."
        />
      )}
      <ClassSection title="Upcoming" classes={upcoming} />
      <ClassSection title="Past" classes={past} />
    </>
  );
}

export function ClassList() {
  return (
    <Screen
      title="Live classes"
      subtitle={`Times are in ${TIME_ZONE_LABEL}. The app shows each person their own.`}
      createLink={{to: '/classes/new', label: 'New class'}}>
      <QueryResult query={useClasses()} subject="the classes">
        {({classes}) => <Schedule classes={classes} />}
      </QueryResult>
    </Screen>
  );
}
