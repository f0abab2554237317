import {Sprout} from 'lucide-react';
import {
  Link,
  NavLink,
  Outlet,
  ScrollRestoration,
  useLocation,
} from 'react-router';

const SECTIONS = [
  {to: '/sessions', label: 'Sessions'},
  {to: '/journey', label: 'Journey'},
  {to: '/classes', label: 'Live classes'},
];

export function AdminLayout() {
  const {pathname} = useLocation();
  return (
    <>
      <header className="site-header">
        <div className="column inline spread">
          <strong className="inline">
            <Sprout />
            Medical Yoga
          </strong>
          <nav className="inline">
            {SECTIONS.map(({to, label}) => (
              <NavLink key={to} className="chip" to={to}>
                {label}
              </NavLink>
            ))}
          </nav>
          <Link className="text-button" to="/sign-out">
            Sign out
          </Link>
        </div>
      </header>
      {/* The key keeps one record's form state from carrying over to another. */}
      <main key={pathname} className="column">
        <Outlet />
      </main>
      <ScrollRestoration />
    </>
  );
}
