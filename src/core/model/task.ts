/** Long work that can pause, because Hermes has no workers. It yields its progress, from 0 to 1. */
export type Task<Outcome> = Generator<number, Outcome, void>;

/** Runs a task to its end without pausing. */
export function finish<Outcome>(task: Task<Outcome>): Outcome {
  for (;;) {
    const slice = task.next();
    if (slice.done) return slice.value;
  }
}
