/** Rewrites one line on a terminal; in a log, adds a line for each tenth. */
export function showProgress(task: string): (share: number) => void {
  const { stdout } = process;
  const step = stdout.isTTY ? 1 : 10;
  let shown = -1;
  return (share) => {
    const percent = Math.floor((share * 100) / step) * step;
    if (percent === shown) return;
    shown = percent;
    stdout.write(`${task}: ${percent}%${stdout.isTTY && percent < 100 ? "\r" : "\n"}`);
  };
}
