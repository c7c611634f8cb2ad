import { StyleSheet, Text, View } from 'react-native';
import { GAP, ROUND, ROW, THEME, TYPE } from '../../constants/tokens';
import { setRowForm } from '../../stores/settings';
import { CODES, allCodesText } from '../../utils/color/forms';
import { Button, ButtonRow } from '../Button';
import { Dialog } from '../Dialog';
import { IconButton } from '../IconButton';
import { CopyTarget } from './CopyTarget';
import { ManualCopy } from './ManualCopy';

function FormRow({ code, form, color, isRowForm, copier }) {
  const { use, write } = CODES[code].forms[form];
  const text = write(color);
  return (
    <View style={[styles.form, isRowForm && styles.rowForm]}>
      <IconButton
        testID={`use-${code}-${form}`}
        role="radio"
        aria-checked={isRowForm}
        label={`Show ${text} in the row`}
        icon={isRowForm ? 'radio-button-on' : 'radio-button-off'}
        ink={isRowForm ? THEME.chosenText : THEME.secondary}
        onPress={() => setRowForm(code, form)}
      />
      <CopyTarget
        testID={`form-${code}-${form}`}
        name={CODES[code].label}
        text={text}
        copy={copier.copy}
        isCopied={copier.copiedText === text}
        style={styles.target}
      >
        <View style={styles.words}>
          <Text style={TYPE.code}>{text}</Text>
          <Text style={TYPE.caption}>{use}</Text>
        </View>
      </CopyTarget>
    </View>
  );
}

/** Every form of one code, to copy now or to make the row's own. */
export function FormsDialog({ code, color, forms, copier, onClose }) {
  const copyAll = () => copier.copy('all', allCodesText(color, forms));
  return (
    <Dialog title={`${CODES[code].label} forms`} onClose={onClose}>
      {() => (
        <>
          <Text style={TYPE.note}>
            Tap a form to copy it. The circle picks the one that the row shows.
          </Text>
          <View style={styles.forms}>
            {Object.keys(CODES[code].forms).map((form) => (
              <FormRow
                key={form}
                code={code}
                form={form}
                color={color}
                isRowForm={form === forms[code]}
                copier={copier}
              />
            ))}
          </View>
          {copier.failedText && <ManualCopy text={copier.failedText} />}
          <ButtonRow>
            <Button testID="copy-all" title="Copy all" onPress={copyAll} />
            <Button testID="done" kind="filled" title="Done" onPress={onClose} />
          </ButtonRow>
        </>
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  forms: { gap: GAP.x2 },
  form: {
    ...ROW,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: THEME.hairline,
    borderRadius: ROUND.control,
  },
  rowForm: { borderColor: THEME.chosenText, backgroundColor: THEME.chosen },
  target: {
    ...ROW,
    flex: 1,
    gap: GAP.x2,
    padding: GAP.x2,
    paddingLeft: GAP.x1,
    paddingRight: GAP.x3,
    outlineOffset: -2,
  },
  words: { flex: 1 },
});
