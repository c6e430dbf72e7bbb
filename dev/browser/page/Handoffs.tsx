import {readLink} from '@noshnod/contract';
import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import type BrowserPhone from '../phone/BrowserPhone';
import {loadedPhones, phoneList} from './phoneList';

type Props = {phone: BrowserPhone};

const LABELS = {shared: 'Shared', copied: 'Copied', opened: 'Opened'};

export default function Handoffs({phone}: Props): ReactElement {
    const handoffs = useStore(phone.system, state => state.handoffs);
    const otherIds = useStore(phoneList).ids.filter(id => id !== phone.id);

    return (
        <>
            <h3>Shared, copied and opened</h3>
            {handoffs.length === 0 && <p>Nothing yet.</p>}
            {handoffs.toReversed().map(({kind, text}, index) => {
                const link = text.split(/\s+/).find(readLink);
                return (
                    <div key={index} className="card note">
                        <strong>{LABELS[kind]}</strong>
                        {text}
                        {link &&
                            otherIds.map(id => (
                                <button key={id} onClick={() => loadedPhones.getState()[id]?.openLink(link)}>
                                    Open on Phone {id}
                                </button>
                            ))}
                    </div>
                );
            })}
        </>
    );
}
