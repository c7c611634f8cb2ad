import { useEffect, useRef, useState } from 'react';
import { afterNextFrame, renderSheet } from '../../services/sheets';
import { speak } from '../../services/speech';

/**
 * `drawAll()` gives every sheet, reusing the one `shown`, or null if it is cancelled or the screen
 * closes. `progress` is set while it draws.
 */
export function useAllSheets(subject, shown) {
  const [sheetNumber, setSheetNumber] = useState(null);
  const running = useRef(null);

  useEffect(() => () => running.current?.abort(), []);

  function stop(job) {
    job.abort();
    if (running.current === job) setSheetNumber(null);
  }

  async function drawAll() {
    const job = new AbortController();
    running.current = job;
    if (shown.count > 1) speak(`Preparing ${shown.count} sheets`);
    const sheets = [];
    try {
      for (let index = 0; index < shown.count && !job.signal.aborted; index++) {
        if (index !== shown.index) setSheetNumber(index + 1);
        sheets.push(index === shown.index ? shown.png : await renderSheet(subject, index));
      }
      // A tap on Cancel during the last sheet has yet to arrive.
      await afterNextFrame();
      return job.signal.aborted ? null : sheets;
    } finally {
      stop(job);
    }
  }

  const onCancel = () => stop(running.current);
  return { drawAll, progress: sheetNumber && { sheetNumber, count: shown.count, onCancel } };
}
