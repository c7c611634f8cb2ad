import { useEffect, useState } from 'react';
import { logFailure } from '../../services/log';
import { renderSheet } from '../../services/sheets';
import { speak } from '../../services/speech';
import { PRINT_MAX_SHEETS } from '../../utils/export/printPage';
import { sheetCount } from '../../utils/export/sheet';

const PROBLEM = "Couldn't draw the sheet";

/** Draws only the sheet being looked at. `png` and `problem` are both unset while it does. */
export function useSheet(subject, isWanted) {
  const [request, setRequest] = useState({ index: 0 });
  const [drawn, setDrawn] = useState(null);
  const isCurrent = drawn?.request === request;

  useEffect(() => {
    if (!isWanted || isCurrent) return undefined;
    let isStale = false;
    renderSheet(subject, request.index).then(
      (png) => isStale || setDrawn({ request, png }),
      (error) => {
        logFailure('Drawing a sheet', error);
        if (isStale) return;
        setDrawn({ request, problem: PROBLEM });
        speak(PROBLEM);
      },
    );
    return () => {
      isStale = true;
    };
  }, [subject, isWanted, isCurrent, request]);

  const count = sheetCount(subject.colors.length);
  return {
    index: request.index,
    count,
    isPrintable: count <= PRINT_MAX_SHEETS,
    png: isCurrent ? drawn.png : undefined,
    problem: isCurrent ? drawn.problem : undefined,
    turnTo: (index) => setRequest({ index }),
  };
}
