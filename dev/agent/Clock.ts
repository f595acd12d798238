/** The time source of a simulated agent. Each timer method returns its cancel function. */
export interface Clock {
  now(): Date;
  setTimeout(callback: () => void, delayMs: number): () => void;
  setInterval(callback: () => void, intervalMs: number): () => void;
}

export const systemClock: Clock = {
  now: () => new Date(),
  setTimeout(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
  setInterval(callback, intervalMs) {
    const timer = setInterval(callback, intervalMs);
    return () => clearInterval(timer);
  },
};
