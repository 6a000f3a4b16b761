export type StepSourceAccess = 'granted' | 'denied' | 'unavailable';

export interface StepSubscription {
  /** Returns the steps from the subscription until the epoch time `untilMs`, including undelivered ones. */
  readStepCount(untilMs: number): Promise<number>;
  remove(): void;
}

export interface StepSource {
  /** When false, steps are counted only while the screen is on. */
  readonly countsInBackground: boolean;
  /** Shows the system's permission prompt only if `canPrompt` is true. */
  checkAccess(canPrompt: boolean): Promise<StepSourceAccess>;
  /** Returns the steps between two epoch times. It needs `countsInBackground`. */
  readStepHistory(fromMs: number, untilMs: number): Promise<number>;
  /** `onStepCount` receives the total since the subscription. */
  subscribeToSteps(onStepCount: (stepCount: number) => void): StepSubscription;
}
