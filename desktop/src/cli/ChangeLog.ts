/** Prints the lines of a status as they appear, and not again while they stay. */
export class ChangeLog {
  private previousLines: string[] = [];

  constructor(private readonly print: (line: string) => void) {}

  /** An entry may hold several lines. */
  update(entries: string[]): void {
    const lines = entries.flatMap((entry) => entry.split('\n'));
    for (const line of lines) if (!this.previousLines.includes(line)) this.print(line);
    this.previousLines = lines;
  }
}
