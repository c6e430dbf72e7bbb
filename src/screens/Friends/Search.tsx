import {useState, type ReactElement} from 'react';
import TextField from '../../components/forms/TextField';
import IconButton from '../../components/IconButton';
import Inset from '../../components/Inset';
import QueryView from '../../components/QueryView';
import FormScreen from '../../components/shell/FormScreen';
import {usePeopleSearch} from '../../hooks/people/usePeopleSearch';
import SearchResults from './parts/SearchResults';

export default function FriendsSearch(): ReactElement {
    const [text, setText] = useState('');
    const search = usePeopleSearch(text);
    return (
        <FormScreen>
            <Inset>
                <TextField
                    label="Name or email"
                    hint="Part of a name will do. An email address must be exact."
                    value={text}
                    onChangeText={setText}
                    autoFocus
                    autoCapitalize="none"
                    autoCorrect={false}
                    autoComplete="off"
                    enterKeyHint="search"
                    accessory={
                        !!text && <IconButton icon="times-circle" size={16} label="Clear" onPress={() => setText('')} />
                    }
                />
            </Inset>
            {search && <QueryView query={search}>{({users}) => <SearchResults users={users} />}</QueryView>}
        </FormScreen>
    );
}
