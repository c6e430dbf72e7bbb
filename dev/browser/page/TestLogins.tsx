import {grantSchema} from '@noshnod/contract';
import {useState, type ReactElement} from 'react';
import {devPaths} from '../../server/paths';
import {TEST_NAMES} from '../../server/testNames';
import type BrowserPhone from '../phone/BrowserPhone';

type Props = {phone: BrowserPhone};

export default function TestLogins({phone}: Props): ReactElement {
    const [hasFailed, setHasFailed] = useState(false);

    async function signIn(name: string): Promise<void> {
        setHasFailed(false);
        try {
            const response = await fetch(`${devPaths.testLogin}/${name}`, {method: 'POST'});
            await phone.signIn(grantSchema.parse(await response.json()));
        } catch {
            setHasFailed(true);
        }
    }

    return (
        <>
            <h3>Sign in as</h3>
            <div className="buttons logins">
                {TEST_NAMES.map(name => (
                    <button key={name} aria-label={`Sign in as ${name}`} onClick={() => signIn(name)}>
                        {name}
                    </button>
                ))}
            </div>
            {hasFailed && <p role="alert">Couldn't sign in. Check that npm run dev is still running.</p>}
        </>
    );
}
