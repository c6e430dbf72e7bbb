export {expect} from '@playwright/test';
export {formGroup, startSession} from './arrange';
export {test} from './fixtures';
