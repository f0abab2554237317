import {useParams} from 'react-router';
import {QueryResult} from '../../components/QueryResult';
import {Screen} from '../../components/Screen';
import {useSession} from '../../hooks/useServerData';
import {SessionForm} from './SessionForm';

export function NewSession() {
  return (
    <Screen
      title="New session"
      subtitle="Save it as a draft, preview it, then publish it.">
      <SessionForm />
    </Screen>
  );
}

export function EditSession() {
  const {id = ''} = useParams();
  return (
    <Screen title="Edit session">
      <QueryResult query={useSession(id)} subject="this session">
        {({session}) => <SessionForm stored={session} />}
      </QueryResult>
    </Screen>
  );
}
