import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import Logo from '../../../assets/svg/logo.svg';
import Icon from '../Icon';
import './page.css';
import {addPhone, phoneList} from './phoneList';
import Station from './Station';

export default function Page(): ReactElement {
    const {ids} = useStore(phoneList);

    return (
        <>
            <header className="masthead">
                <Logo width={36} height={36} aria-hidden />
                <h1>Noshnod</h1>
                <p>
                    Sign in on both phones, create a group on one, join it on the other, and start a session near 02134.
                </p>
                <button onClick={addPhone}>
                    <Icon name="plus" /> Add a phone
                </button>
            </header>
            <main>
                {ids.map(id => (
                    <Station key={id} id={id} />
                ))}
            </main>
        </>
    );
}
