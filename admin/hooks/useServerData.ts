import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import type {SessionSummary} from '../../src/domain/admin/sessionRecord';
import type {JourneyStep} from '../../src/domain/journey';
import type {LiveClass} from '../../src/domain/liveClass';
import type {Session} from '../../src/domain/session';
import {useConnection} from './useConnection';

export interface Journey {
  steps: JourneyStep[];
  sessions: SessionSummary[];
}

function useResource<Body>(url: string) {
  const {sendRequest} = useConnection();
  return useQuery({
    queryKey: [url],
    queryFn: ({signal}) => sendRequest<Body>({url, signal}),
  });
}

export function useSessions() {
  return useResource<{sessions: SessionSummary[]}>('/sessions');
}

export function useSession(sessionId: string) {
  return useResource<{session: Session}>(
    `/sessions/${encodeURIComponent(sessionId)}`,
  );
}

export function useClasses() {
  return useResource<{classes: LiveClass[]}>('/live-classes');
}

export function useJourney() {
  const {sendRequest} = useConnection();
  return useQuery({
    queryKey: ['journey'],
    async queryFn({signal}): Promise<Journey> {
      const [{steps}, {sessions}] = await Promise.all([
        sendRequest<Pick<Journey, 'steps'>>({url: '/journey-steps', signal}),
        sendRequest<Pick<Journey, 'sessions'>>({url: '/sessions', signal}),
      ]);
      return {steps, sessions};
    },
  });
}

export function useMediaUrl({id, mediaVersion}: Session) {
  const {sendRequest} = useConnection();
  return useQuery({
    queryKey: ['media', id, mediaVersion],
    queryFn: () => sendRequest<{url: string}>({url: `/sessions/${id}/media`}),
    // Each response has a new signature, and changing the URL would restart playback.
    staleTime: 'static',
  });
}

/** A write to `url`. It settles once the data on screen has been fetched again. */
export function useWrite<Body = void>(
  method: 'PUT' | 'PATCH' | 'DELETE',
  url: string,
) {
  const {sendRequest} = useConnection();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (data: Body) => sendRequest({method, url, data}),
    onSuccess: () => queryClient.invalidateQueries(),
  });
}
