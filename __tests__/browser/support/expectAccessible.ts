import AxeBuilder from '@axe-core/playwright';
import {expect} from '@playwright/test';

async function findSeriousViolations(page) {
    const {violations} = await new AxeBuilder({page}).analyze();
    return violations
        .filter(({impact}) => impact === 'serious' || impact === 'critical')
        .flatMap(({id, nodes}) => nodes.map(({html, failureSummary}) => `${id}: ${html}\n${failureSummary}`));
}

/** Polls, because text that is still fading in has too little contrast. */
export default function expectAccessible(page) {
    return expect.poll(() => findSeriousViolations(page), {timeout: 30_000}).toEqual([]);
}
