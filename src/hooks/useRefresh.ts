import {useAccountScope} from './useScreenContext';

/** For a pull on a screen that shows several reads. It also spares a waiting socket the rest of its backoff. */
export function useRefresh(): () => Promise<void> {
    const {socket, queries} = useAccountScope();
    return () => {
        socket.hasten();
        return queries.client.refetchQueries({type: 'active'});
    };
}
