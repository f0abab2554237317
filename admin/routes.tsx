import {Navigate, type RouteObject} from 'react-router';
import {AdminLayout} from './components/AdminLayout';
import {RenderFailure} from './components/RenderFailure';
import {SignOut} from './screens/Account/SignOut';
import {EditClass, NewClass} from './screens/Classes/ClassEditor';
import {ClassList} from './screens/Classes/ClassList';
import {StepEditor} from './screens/Journey/StepEditor';
import {StepList} from './screens/Journey/StepList';
import {SessionDetails} from './screens/Sessions/SessionDetails';
import {EditSession, NewSession} from './screens/Sessions/SessionEditor';
import {SessionList} from './screens/Sessions/SessionList';

export const routes: RouteObject[] = [
  {
    Component: AdminLayout,
    ErrorBoundary: RenderFailure,
    children: [
      {path: 'sessions', Component: SessionList},
      {path: 'sessions/new', Component: NewSession},
      {path: 'sessions/:id', Component: SessionDetails},
      {path: 'sessions/:id/edit', Component: EditSession},
      {path: 'journey', Component: StepList},
      {path: 'journey/new', Component: StepEditor},
      {path: 'journey/:id/edit', Component: StepEditor},
      {path: 'classes', Component: ClassList},
      {path: 'classes/new', Component: NewClass},
      {path: 'classes/:id/edit', Component: EditClass},
      {path: 'sign-out', Component: SignOut},
      {index: true, element: <Navigate to="/sessions" replace />},
      {path: '*', element: <Navigate to="/sessions" replace />},
    ],
  },
];
