/** Listens once, on the device only, and resolves when the agent stops speaking or it is aborted. */
export type Listen = (onHeard: (words: string) => void, signal: AbortSignal) => Promise<void>;
