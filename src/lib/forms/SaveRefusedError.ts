/** Thrown inside a save's transaction, to roll it back for a reason that the editor explains. */
export class SaveRefusedError extends Error {
  constructor(readonly reason: 'missing' | 'conflict' | 'dateTaken' | 'futureDate') {
    super(`Save refused: ${reason}`);
    this.name = 'SaveRefusedError';
  }
}
