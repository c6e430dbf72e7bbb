import type {ReactElement} from 'react';
import type {Sheet} from './sheets';

type Props = {sheet: Sheet};

const showModally = (dialog: HTMLDialogElement | null): void => dialog?.showModal();

export default function SheetView({sheet}: Props): ReactElement {
    if (sheet.kind === 'permission') {
        return (
            <dialog
                key={sheet.question}
                ref={showModally}
                className="prompt"
                role="alertdialog"
                aria-label={sheet.question}
                onCancel={() => sheet.answer(false)}>
                <p>{sheet.question}</p>
                <button onClick={() => sheet.answer(false)}>Deny</button>
                <button onClick={() => sheet.answer(true)}>Allow</button>
            </dialog>
        );
    }

    const watchForRedirect = (frame: HTMLIFrameElement): void => {
        const reached = frame.contentDocument?.URL;
        if (reached?.startsWith(sheet.redirectUrl)) {
            sheet.answer(reached);
        }
    };
    return (
        <dialog
            key={sheet.url}
            ref={showModally}
            className="browser"
            aria-label="Browser"
            onCancel={() => sheet.answer(null)}>
            <button onClick={() => sheet.answer(null)}>Cancel</button>
            <iframe title="Sign-in provider" src={sheet.url} onLoad={event => watchForRedirect(event.currentTarget)} />
        </dialog>
    );
}
