import {Sprout} from 'lucide-react';
import type {ReactNode} from 'react';

interface NarrowScreenProps {
  title: string;
  description: string;
  children?: ReactNode;
}

/** A screen without navigation. */
export function NarrowScreen({
  title,
  description,
  children,
}: NarrowScreenProps) {
  return (
    <main className="column narrow stack-loose">
      <div className="stack centered" aria-live="polite">
        <div className="emblem">
          <Sprout />
        </div>
        <p className="overline">Medical Yoga</p>
        <h1>{title}</h1>
        <p className="secondary">{description}</p>
      </div>
      {children}
    </main>
  );
}
