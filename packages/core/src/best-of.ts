/** The item with the least first cost. Each later cost only breaks ties, and is asked only of those tied. */
export function bestOf<T>(items: readonly T[], ...costs: ((item: T) => number | boolean)[]): T | undefined {
  let tied = items;
  for (const costOf of costs) {
    if (tied.length <= 1) break;
    const costed = tied.map((item) => Number(costOf(item)));
    const least = costed.reduce((a, b) => Math.min(a, b));
    tied = tied.filter((_, index) => costed[index] === least);
  }
  return tied[0];
}
