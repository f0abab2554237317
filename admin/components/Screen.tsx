import {ChevronLeft, Plus} from 'lucide-react';
import {type ReactNode, useEffect, useRef} from 'react';
import {Link} from 'react-router';

interface ScreenLink {
  to: string;
  label: string;
}

interface ScreenProps {
  title: string;
  subtitle?: string;
  backLink?: ScreenLink;
  createLink?: ScreenLink;
  children: ReactNode;
}

export function Screen({
  title,
  subtitle,
  backLink,
  createLink,
  children,
}: ScreenProps) {
  const headingRef = useRef<HTMLHeadingElement>(null);
  // A hash route loads no document, so moving focus is what announces the new screen.
  useEffect(() => headingRef.current?.focus({preventScroll: true}), []);

  return (
    <div className="stack-loose">
      <div>
        {backLink && (
          <Link className="text-button" to={backLink.to}>
            <ChevronLeft />
            {backLink.label}
          </Link>
        )}
        <div className="inline">
          <div className="grow stack-tight">
            <h1 ref={headingRef} tabIndex={-1}>
              {title}
            </h1>
            {subtitle && <p className="secondary">{subtitle}</p>}
          </div>
          {createLink && (
            <Link className="button primary" to={createLink.to}>
              <Plus />
              {createLink.label}
            </Link>
          )}
        </div>
      </div>
      {children}
    </div>
  );
}
