import { useEffect, useMemo, useState } from 'react';
import { useCopy } from '../../hooks/useCopy';
import { showProblem } from '../../services/notices';
import { printHtml } from '../../services/print';
import { shareFile } from '../../services/share';
import { renderSheet } from '../../services/sheets';
import { colorOfHex } from '../../utils/color/specimen';
import { fileNameFor } from '../../utils/export/fileName';
import { EXPORT_FORMATS } from '../../utils/export/formats';
import { printPage } from '../../utils/export/printPage';
import { sheetCount } from '../../utils/export/sheet';
import { counted } from '../../utils/wording';

/** Draws only the sheet being looked at. `png` and `hasFailed` are both unset while it does. */
function useSheet(colors, isWanted) {
  const [request, setRequest] = useState({ index: 0 });
  const [drawn, setDrawn] = useState(null);
  const isCurrent = drawn?.request === request;

  useEffect(() => {
    if (!isWanted || isCurrent) return undefined;
    let isStale = false;
    const keep = (result) => isStale || setDrawn({ request, ...result });
    renderSheet(colors, request.index).then(
      (png) => keep({ png }),
      () => keep({ hasFailed: true }),
    );
    return () => {
      isStale = true;
    };
  }, [colors, isWanted, isCurrent, request]);

  return {
    index: request.index,
    count: sheetCount(colors.length),
    png: isCurrent ? drawn.png : undefined,
    hasFailed: isCurrent && drawn.hasFailed,
    turnTo: (index) => setRequest({ index }),
  };
}

export function useExport({ title, hexes }) {
  const colors = useMemo(() => hexes.map(colorOfHex), [hexes]);
  const [formatId, setFormatId] = useState('hex');
  const [busyWith, setBusyWith] = useState(null);
  const { label, write, extension, mimeType, uti } = EXPORT_FORMATS[formatId];
  const text = useMemo(() => write?.(colors, title), [write, colors, title]);
  const sheet = useSheet(colors, !write);
  const { copy } = useCopy(formatId);

  const job = (verb, work) => async () => {
    setBusyWith(verb);
    try {
      await work();
    } catch (error) {
      showProblem(`Couldn't ${verb}`, error.message);
    } finally {
      setBusyWith(null);
    }
  };

  const share = job('share', () =>
    shareFile({
      name: fileNameFor(title, extension, !write && sheet.count > 1 ? sheet.index + 1 : null),
      content: write ? `${text}\n` : sheet.png,
      encoding: write ? 'utf8' : 'base64',
      mimeType,
      uti,
    }),
  );

  const print = job('print', async () => {
    const sheets = [];
    while (sheets.length < sheet.count) sheets.push(await renderSheet(colors, sheets.length));
    await printHtml(printPage(sheets));
  });

  return {
    formatId,
    setFormatId,
    text,
    sheet,
    busyWith,
    copyText: () => copy(label, text, counted(colors.length, 'color')),
    share,
    print,
  };
}
