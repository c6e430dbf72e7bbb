import type {Http} from '../definitions/Device';

export const http: Http = (url, request) => fetch(url, request);
