const PROGRESS_STEP_PERCENT = 10;

/** Returns a `seedCatalogue` progress callback that prints one line per 10%. */
export function createProgressPrinter(): (writtenCount: number, totalCount: number) => void {
  let printedStep = 0;
  return (writtenCount, totalCount) => {
    const step = Math.floor((100 * writtenCount) / totalCount / PROGRESS_STEP_PERCENT);
    if (step === printedStep) return;
    printedStep = step;
    console.log(
      `  ${writtenCount.toLocaleString('en-US')} of ${totalCount.toLocaleString('en-US')} documents`,
    );
  };
}
