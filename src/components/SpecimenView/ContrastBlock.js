import { use } from 'react';
import { View } from 'react-native';
import { INKS } from '../../constants/tokens';
import { ratioText } from '../../utils/color/contrast';
import { Icon } from '../Icon';
import { Tappable } from '../Tappable';
import { GRADE_MARKS } from './grades';
import { InkedIcon, InkedText } from './Inked';
import { ShownColor } from './shown';
import { styles } from './styles';

const FIELDS = {
  white: { ratio: 'vsWhite', grade: 'gradeWhite' },
  black: { ratio: 'vsBlack', grade: 'gradeBlack' },
};

const Sample = () => <Icon name="text" size={16} color={use(ShownColor).color.hex} />;

function Figures({ against }) {
  const { readout } = use(ShownColor);
  const { ratio, grade } = FIELDS[against];
  return (
    <>
      <InkedText style={styles.ratio}>{`${ratioText(readout[ratio])} : 1 `}</InkedText>
      <InkedText style={styles.grade}>{readout[grade]}</InkedText>
    </>
  );
}

function GradeMark({ against }) {
  const grade = use(ShownColor).readout[FIELDS[against].grade];
  return <InkedIcon name={GRADE_MARKS[grade].icon} size={20} />;
}

export function ContrastBlock({ isRoomy, onPress }) {
  return (
    <Tappable
      testID="contrast"
      accessibilityHint="Explains the contrast grades"
      onPress={onPress}
      pressedStyle={styles.pressed}
      style={[styles.contrast, isRoomy && styles.roomyContrast]}
    >
      {Object.keys(FIELDS).map((against) => (
        <View key={against} style={styles.contrastLine}>
          <View style={[styles.sample, { backgroundColor: INKS[against] }]}>
            <Sample />
          </View>
          <View testID={`contrast-${against}`} style={styles.contrastWords}>
            <InkedText style={styles.against}>{`vs ${against} `}</InkedText>
            <Figures against={against} />
          </View>
          <GradeMark against={against} />
        </View>
      ))}
    </Tappable>
  );
}
