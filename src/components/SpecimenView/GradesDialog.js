import { Text, View } from 'react-native';
import { TYPE } from '../../constants/tokens';
import { LEAST_RATIOS } from '../../utils/color/contrast';
import { Button, ButtonRow } from '../Button';
import { Dialog, DialogBody } from '../Dialog';
import { Icon } from '../Icon';
import { GRADE_MARKS } from './grades';
import { styles } from './styles';

const rangeOf = (grade) =>
  grade in LEAST_RATIOS
    ? `${LEAST_RATIOS[grade]} : 1 or more`
    : `under ${LEAST_RATIOS['AA-large']} : 1`;

export function GradesDialog({ onClose }) {
  return (
    <Dialog title="Contrast grades" onClose={onClose}>
      <DialogBody>
        <Text style={TYPE.note}>
          What WCAG 2.1 allows in this color on white or black, or the other way round.
        </Text>
        {Object.entries(GRADE_MARKS).map(([grade, { icon, allows }]) => (
          <View key={grade} accessible style={styles.gradeHelp}>
            <Icon name={icon} />
            <View style={styles.words}>
              <Text style={TYPE.strong}>
                {grade}, {rangeOf(grade)}
              </Text>
              <Text style={TYPE.note}>{allows}</Text>
            </View>
          </View>
        ))}
      </DialogBody>
      <ButtonRow>
        <Button testID="done" kind="filled" title="Done" onPress={onClose} />
      </ButtonRow>
    </Dialog>
  );
}
