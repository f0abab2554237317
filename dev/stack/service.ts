/** A part of the stack that is starting or running. `stop` may be called before it is ready. */
export interface Service {
  ready: Promise<unknown>;
  stop(): Promise<unknown>;
}
