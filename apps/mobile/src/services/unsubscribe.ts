/** Removes a listener. A repeated call has no effect. */
export type Unsubscribe = () => void;
