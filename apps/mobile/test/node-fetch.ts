import { runInThisContext } from 'node:vm';

/** Node's own `fetch`. The Jest preset replaces the global one with a function that reaches no server. */
export const nodeFetch = runInThisContext('fetch');
