import { Text, View } from 'react-native';
import { labelledParts } from '../../utils/color/codeFit';
import { styles } from './styles';

/** A code that wraps only where that keeps each label beside its value. */
export function CodeText({ text, style, testID }) {
  const parts = labelledParts(text);
  if (parts.length === 1) {
    return (
      <Text testID={testID} style={style}>
        {text}
      </Text>
    );
  }
  return (
    <View testID={testID} style={styles.parts}>
      {parts.map((part, index) => (
        <Text key={index} style={style}>
          {part}
        </Text>
      ))}
    </View>
  );
}
