import { StyleSheet } from 'react-native';
import { Button, ButtonRow } from '../../components/Button';
import { Chips } from '../../components/Chips';
import { Page, PageBody } from '../../components/Page';
import { EXPORT_FORMATS } from '../../utils/export/formats';
import { counted } from '../../utils/wording';
import { SheetPreview } from './components/SheetPreview';
import { TextPreview } from './components/TextPreview';
import { useExport } from './useExport';

export function ExportScreen({ route }) {
  const { formatId, setFormatId, text, sheet, busyWith, copyText, share, print } = useExport(
    route.params,
  );
  const isText = text !== undefined;
  const isPaged = !isText && sheet.count > 1;
  const disabled = busyWith !== null || !(isText || sheet.png);

  const footer = (
    <ButtonRow>
      <Button
        testID="share"
        title={isPaged ? `Share sheet ${sheet.index + 1}` : 'Share'}
        isBusy={busyWith === 'share'}
        disabled={disabled}
        onPress={share}
      />
      {isText ? (
        <Button testID="copy-export" kind="filled" title="Copy" onPress={copyText} />
      ) : (
        <Button
          testID="print"
          kind="filled"
          title={isPaged ? 'Print all' : 'Print'}
          isBusy={busyWith === 'print'}
          disabled={disabled}
          onPress={print}
        />
      )}
    </ButtonRow>
  );

  return (
    <Page isModal title={`Export ${counted(route.params.hexes.length, 'color')}`} footer={footer}>
      <PageBody>
        <Chips
          name="format"
          label="Format"
          options={EXPORT_FORMATS}
          chosen={formatId}
          onChoose={setFormatId}
          chipStyle={styles.format}
        />
        {isText ? <TextPreview text={text} /> : <SheetPreview {...sheet} />}
      </PageBody>
    </Page>
  );
}

const styles = StyleSheet.create({
  format: { minWidth: '30%' },
});
