/** Why a cell cannot be read: the end of a sentence that begins with the field and its value. */
export class Problem {
  constructor(readonly why: string) {}
}
