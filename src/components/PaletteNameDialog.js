import { useState } from 'react';
import { StyleSheet, Text, TextInput } from 'react-native';
import { PALETTE_NAME_MAX } from '../constants/limits';
import { GAP, ROUND, TARGET, THEME, TYPE } from '../constants/tokens';
import { Button, ButtonRow } from './Button';
import { ProblemText } from './ProblemText';

/** Asks for a palette's name. `onSubmit(name)` returns a problem to show, or null. */
export function PaletteNameForm({ initialName = '', action, onSubmit, onDone, onCancel }) {
  const [name, setName] = useState(initialName);
  const [problem, setProblem] = useState(null);
  const [isDone, setIsDone] = useState(false);

  function submit() {
    if (isDone) return;
    const refusal = onSubmit(name);
    setProblem(refusal);
    if (refusal) return;
    setIsDone(true);
    onDone();
  }

  return (
    <>
      <Text style={TYPE.note}>Name, up to {PALETTE_NAME_MAX} characters</Text>
      <TextInput
        testID="palette-name"
        aria-label="Palette name"
        aria-invalid={problem !== null}
        autoFocus
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        submitBehavior="submit"
        value={name}
        onChangeText={setName}
        onSubmitEditing={submit}
        style={styles.input}
      />
      {problem && <ProblemText>{problem}</ProblemText>}
      <ButtonRow>
        <Button testID="cancel" title="Cancel" onPress={onCancel} />
        <Button testID="confirm" kind="filled" title={action} onPress={submit} />
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  input: {
    ...TYPE.body,
    minHeight: TARGET,
    paddingHorizontal: GAP.x3,
    borderWidth: 1,
    borderColor: THEME.secondary,
    borderRadius: ROUND.control,
  },
});
