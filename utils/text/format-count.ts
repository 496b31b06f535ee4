/** Example: "1 job", "1,200 jobs". `noun` must take a plain "s" in the plural. */
export function formatCount(count: number, noun: string): string {
  return `${count.toLocaleString('en-GB')} ${noun}${count === 1 ? '' : 's'}`;
}
