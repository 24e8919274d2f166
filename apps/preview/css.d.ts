// Metro bundles a style sheet that is imported for its side effect.
declare module '*.css';
