import { Button, ButtonRow } from '../../../components/Button';

export function TextActions({ busyWith, onShare, onCopy }) {
  return (
    <ButtonRow>
      <Button
        testID="share"
        title="Share"
        isBusy={busyWith === 'share'}
        disabled={busyWith !== null}
        onPress={onShare}
      />
      <Button testID="copy-export" kind="filled" title="Copy" onPress={onCopy} />
    </ButtonRow>
  );
}

export function SheetActions({ sheet, busyWith, onShare, onPrint }) {
  const isPaged = sheet.count > 1;
  const isWaiting = busyWith !== null || !sheet.png;
  return (
    <ButtonRow>
      <Button
        testID="share"
        title={isPaged ? `Share sheet ${sheet.index + 1}` : 'Share'}
        isBusy={busyWith === 'share'}
        disabled={isWaiting}
        onPress={onShare}
      />
      <Button
        testID="print"
        kind="filled"
        title={isPaged ? 'Print all' : 'Print'}
        isBusy={busyWith === 'print'}
        disabled={isWaiting || !sheet.isPrintable}
        onPress={onPrint}
      />
    </ButtonRow>
  );
}
